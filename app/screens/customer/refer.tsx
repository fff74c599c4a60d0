import type { ReactNode } from 'react';

export default function Refer(): ReactNode {
  return null;
}
