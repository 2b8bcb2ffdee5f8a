export const BREAKPOINTS = { tablet: 640, desktop: 1024 } as const;
