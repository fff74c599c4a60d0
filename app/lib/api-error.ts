import { isAxiosError } from 'axios';
import type { ErrorCode, ErrorReply } from '@shared/api/routes';
import { phrases, say } from '@shared/phrase';
import { useLanguage } from './language';

const texts = phrases({
  offline: {
    en: 'You are offline. Check your connection and try again.',
    mr: 'तुम्ही ऑफलाइन आहात. इंटरनेट तपासून पुन्हा प्रयत्न करा.',
    hi: 'आप ऑफ़लाइन हैं। इंटरनेट जाँचकर फिर कोशिश करें।',
  },
  timeout: {
    en: 'That took too long. Check your connection and try again.',
    mr: 'खूप वेळ लागला. इंटरनेट तपासून पुन्हा प्रयत्न करा.',
    hi: 'बहुत देर लग गई। इंटरनेट जाँचकर फिर कोशिश करें।',
  },
  unavailable: {
    en: 'The service is not answering. Try again in a moment.',
    mr: 'सेवा प्रतिसाद देत नाही. थोड्या वेळाने पुन्हा प्रयत्न करा.',
    hi: 'सेवा जवाब नहीं दे रही है। थोड़ी देर में फिर कोशिश करें।',
  },
  internal: {
    en: 'Something went wrong. Try again.',
    mr: 'काहीतरी चुकले. पुन्हा प्रयत्न करा.',
    hi: 'कुछ गड़बड़ हो गई। फिर कोशिश करें।',
  },
  no_server: {
    en: 'This build of the app has no secure (https) server address. Install the latest version.',
    mr: 'ॲपच्या या आवृत्तीत सुरक्षित (https) सर्व्हरचा पत्ता नाही. नवी आवृत्ती इन्स्टॉल करा.',
    hi: 'ऐप के इस संस्करण में सुरक्षित (https) सर्वर का पता नहीं है। नया संस्करण इंस्टॉल करें।',
  },
});

type OwnCode = keyof typeof texts;

interface Details extends Omit<ErrorReply['error'], 'code'> {
  code: ErrorCode | OwnCode;
  status?: number;
  retryAfter?: number;
}

/** Every failure of a call. `message` is fit to show, in the user's language. */
export class ApiError extends Error {
  readonly code: Details['code'];
  /** The HTTP status; undefined when no reply came. */
  readonly status: number | undefined;
  readonly field: string | undefined;
  readonly opensAt: string | undefined;
  /** With `rate_limited`: the seconds to wait. */
  readonly retryAfter: number | undefined;

  constructor(details: Details, cause?: unknown) {
    super(details.message, { cause });
    this.name = 'ApiError';
    this.code = details.code;
    this.status = details.status;
    this.field = details.field;
    this.opensAt = details.opensAt;
    this.retryAfter = details.retryAfter;
  }

  /** No reply came, so a write may or may not have been saved. */
  get isNetwork(): boolean {
    return this.code === 'offline' || this.code === 'timeout';
  }

  /** The same call may succeed later; any other error is the server's considered refusal. */
  get isTransient(): boolean {
    return this.isNetwork || ['unavailable', 'internal', 'rate_limited'].includes(this.code);
  }
}

const ownDetails = (code: OwnCode): Details => ({ code, message: say(useLanguage.getState(), texts[code]) });

export const ownError = (code: OwnCode, cause?: unknown): ApiError => new ApiError(ownDetails(code), cause);

export function toApiError(thrown: unknown): ApiError {
  if (thrown instanceof ApiError) return thrown;
  if (!isAxiosError<Partial<ErrorReply> | null>(thrown)) return ownError('internal', thrown);
  if (!thrown.response) return ownError(thrown.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  const { data, status, headers } = thrown.response;
  // A proxy's reply has no error body of ours, and a refused download's is not parsed.
  const details = data?.error?.message ? data.error : ownDetails('unavailable');
  return new ApiError({ ...details, status, retryAfter: Number(headers['retry-after']) || undefined });
}
