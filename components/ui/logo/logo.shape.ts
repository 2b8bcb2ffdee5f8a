/** Longcord's mark in a 48-unit square: a telephone cord that curls once as it turns into an L. */
export const LOGO_SHAPE = {
  box: 48,
  cord: 'M20.5 11.5V32.5A5 5 0 1 1 15.5 27.5H36.5',
  cordWidth: 4,
  ends: [
    { x: 20.5, y: 11.5 },
    { x: 36.5, y: 27.5 },
  ],
  endRadius: 3.8,
} as const;
