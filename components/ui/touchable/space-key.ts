/** A phone presses every kind of control with Space by itself. */
export const spaceKey = {};
