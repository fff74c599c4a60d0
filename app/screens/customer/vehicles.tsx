import type { ReactNode } from 'react';

export default function Vehicles(): ReactNode {
  return null;
}
