import type { ReactNode } from 'react';

export default function VehicleForm(): ReactNode {
  return null;
}
