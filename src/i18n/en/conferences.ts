export const conferences = { alerts: {} };
