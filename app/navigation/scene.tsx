import type { ReactNode } from 'react';

/** On a phone, the native stack and tabs hide covered screens themselves. */
export const Scene = ({ children }: { children: ReactNode }): ReactNode => children;
