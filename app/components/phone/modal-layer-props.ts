import type { ReactNode } from 'react';

export interface ModalLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
  /** What may open another layer over this one. */
  above?: ReactNode;
}
