import type { ReactNode } from 'react';
import type { StackScene } from './stack-scene';

export const StackView = ({ scenes }: { scenes: StackScene[] }): ReactNode =>
  scenes.map(({ content }) => content);
