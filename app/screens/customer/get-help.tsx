import type { ReactNode } from 'react';

export default function GetHelp(): ReactNode {
  return null;
}
