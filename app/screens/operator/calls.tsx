import type { ReactNode } from 'react';

export default function Calls(): ReactNode {
  return null;
}
