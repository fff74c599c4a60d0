import type { ReactNode } from 'react';

export default function Wallet(): ReactNode {
  return null;
}
