/** Longcord's mark in a 48-unit square: a telephone cord that curls once as it turns into an L. */
export const LOGO_SHAPE = {
  box: 48,
  cord: 'M20 11V31.5C20 35.5 17.8 38 14.8 38C12 38 10 36 10 33.4C10 30.4 12.6 28.5 16.5 28.5H36',
  cordWidth: 4,
  ends: [
    { x: 20, y: 11 },
    { x: 36, y: 28.5 },
  ],
  endRadius: 3.8,
} as const;
