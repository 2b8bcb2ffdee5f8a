import type { ButtonProps } from '../button/button.types';
import type { PageProps } from '../page/page.types';

export interface FormPanelProps extends Pick<PageProps, 'title' | 'subtitle' | 'scrolls' | 'children'> {
  onCancel(): void;
  submit: ButtonProps;
  /** Why the last submit failed. It stays in view above the buttons. */
  error?: string | null;
}
