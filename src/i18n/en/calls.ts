export const calls = { alerts: {} };
