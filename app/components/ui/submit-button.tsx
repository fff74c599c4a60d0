import type { ReactNode } from 'react';
import { useOnline } from '@/lib/online';
import { Button, type ButtonProps } from './button';

/** A button that sends a change to the server. Offline it is disabled, and the offline banner says why. */
export function SubmitButton({ disabled, ...props }: ButtonProps): ReactNode {
  const online = useOnline();
  return <Button {...props} disabled={disabled || !online} />;
}
