import type { ButtonProps } from '../button/button.types';

export interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}
