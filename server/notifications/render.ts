import type { Language } from '@shared/phrase';
import type { NotificationKind, NotificationParams } from './kinds';

export const render = (
  _language: Language,
  { kind, subjectName }: { kind: NotificationKind; params: NotificationParams; subjectName: string | null },
): { title: string; body: string } => ({ title: kind, body: subjectName ?? '' });
