import type { PropsWithChildren, ReactNode } from 'react';

/** A browser makes room for its keyboard by itself. */
export function KeyboardSpace({ children }: PropsWithChildren): ReactNode {
  return children;
}
