import { SECOND_MS } from '@shared/rules/india-time';
import { create } from 'zustand';
import { api } from '@/lib/api';
import { signIn } from '@/lib/session';

const RESEND_AFTER_MS = 30 * SECOND_MS;

/** The last code sent. It is no route parameter, since those show in the web app's address. */
export const useCodeRequest = create<{ phone: string; resendAt: number } | null>(() => null);

export async function requestCode(typedPhone: string): Promise<void> {
  const { phone } = await api('POST /auth/otp/request', { body: { phone: typedPhone } });
  useCodeRequest.setState({ phone, resendAt: Date.now() + RESEND_AFTER_MS }, true);
}

/** Forgets the number afterwards, so that the next user of the device is never shown it. */
export async function verifyCode(phone: string, code: string): Promise<void> {
  await signIn(phone, code);
  useCodeRequest.setState(null, true);
}
