import type { ReactNode } from 'react';

export interface TopLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}
