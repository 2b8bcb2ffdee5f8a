import type { ReactNode } from 'react';

export interface QrCameraProps {
  hint: string;
  /** A code that stays in view is reported again only after a pause. */
  onRead(content: string): void;
  onFailure(): void;
  onBack(): void;
  /** Stands under the hint, over the picture. */
  children: ReactNode;
}
