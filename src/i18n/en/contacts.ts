export const contacts = { alerts: {} };
