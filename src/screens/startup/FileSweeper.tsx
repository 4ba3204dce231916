import type { ReactNode } from 'react';
import { useFileSweeps } from '../../hooks/useFileSweeps';

export function FileSweeper({ children }: { children: ReactNode }): ReactNode {
  useFileSweeps();
  return children;
}
