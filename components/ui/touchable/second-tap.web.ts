/** A browser counts the clicks itself, at the speed that the user has set. */
export const isSecondTap = (click: MouseEvent): boolean => click.detail > 1;
