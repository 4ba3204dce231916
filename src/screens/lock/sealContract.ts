import type { ReactNode } from 'react';

/** Keeps its children mounted, but out of reach of eyes, touch, screen readers and keys while `by` is shown. */
export interface SealedProps {
  by: ReactNode;
  children: ReactNode;
}
