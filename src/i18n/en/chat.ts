export const chat = { alerts: {} };
