export const sync = { alerts: {} };
