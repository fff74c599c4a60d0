import type { ServiceRequest } from '@shared/api/requests';
import { say } from '@shared/phrase';
import { useLanguage } from '@/lib/language';
import { toast } from '@/lib/toast';
import { boardTexts as texts } from './board.texts';

export const announceAssignment = ({ ref, mechanic }: ServiceRequest): void =>
  toast(say(useLanguage.getState(), texts.sent, { ref, name: mechanic?.name ?? '' }));
