import type { ServiceRequest } from '@shared/api/requests';
import { HOUR_MS } from '@shared/rules/india-time';
import type { Category } from '@shared/rules/request';
import type { KeptPin } from '@/components/pin-picker';
import { readForAccount, writeForAccount } from '@/lib/account-storage';
import { newIdempotencyKey } from '@/lib/api';

const NAME = 'help-draft';
/** An older draft is about another breakdown, and its pin would send the mechanic to the wrong place. */
const LIFETIME_MS = HOUR_MS;

export const steps = ['vehicle', 'problem', 'place'] as const;
export type Step = (typeof steps)[number];

export interface Draft {
  /** The Idempotency-Key of every attempt to submit this draft. */
  key: string;
  step: Step;
  vehicleId: string | null;
  category: Category | null;
  description: string;
  landmark: string;
  /** Kept once the customer has placed or submitted it. Until then the device's position is fresher. */
  pin: KeptPin | null;
  againFrom?: string;
}

/** A blank draft, or one that repeats an earlier request from wherever the customer is now. */
export const newDraft = (earlier?: ServiceRequest): Draft => ({
  key: newIdempotencyKey(),
  step: earlier ? 'place' : 'vehicle',
  vehicleId: earlier?.vehicleId ?? null,
  category: earlier?.category ?? null,
  description: earlier?.description ?? '',
  landmark: '',
  pin: null,
  againFrom: earlier?.id,
});

export async function readDraft(): Promise<Draft | null> {
  const stored = await readForAccount<{ draft: Draft; savedAt: number }>(NAME);
  return stored && Date.now() - stored.savedAt < LIFETIME_MS ? stored.draft : null;
}

export const saveDraft = (draft: Draft): Promise<void> =>
  writeForAccount(NAME, { draft, savedAt: Date.now() });

export const discardDraft = (): Promise<void> => writeForAccount(NAME, undefined);
