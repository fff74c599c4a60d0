import type { ReactNode } from 'react';

export interface StackScene {
  key: string;
  content: ReactNode;
  pop: (count: number) => void;
}
