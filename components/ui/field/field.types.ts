import type { ReactNode } from 'react';

import type { TextBoxProps } from '../text-box/text-box.types';

export interface FieldFrameProps {
  label: string;
  error?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  children: ReactNode;
}

export type FieldProps = Omit<FieldFrameProps, 'children'> & Omit<TextBoxProps, 'invalid'>;
