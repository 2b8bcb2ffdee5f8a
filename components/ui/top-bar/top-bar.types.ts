import type { ReactNode } from 'react';

export interface TopBarProps {
  title: string;
  subtitle?: ReactNode;
  onBack?(): void;
  leading?: ReactNode;
  actions?: ReactNode;
}
