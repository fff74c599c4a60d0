import type { ReactNode } from 'react';

export default function Tracking(): ReactNode {
  return null;
}
