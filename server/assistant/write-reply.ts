import type { Core } from '../core/core';
import { picturesAmong, type StoredFile } from './attachments';
import { consult, type Guidance, type Question, type Subject } from './guide/consult';
import { guideTexts } from './guide/texts';
import type { AssistantModel } from './model';
import { listMessages } from './threads';

const EARLIER_MESSAGES = 6;

interface Asked extends Question {
  threadId: string | undefined;
  files: readonly StoredFile[];
}

export interface Reply {
  text: string;
  urgent: boolean;
  suggestions: string[];
  subject: Subject;
}

async function askModel(
  { db, log }: Core,
  model: AssistantModel,
  asked: Asked,
  facts: Guidance['facts'],
): Promise<string | undefined> {
  const { threadId, text, language, files } = asked;
  const earlier = threadId
    ? (await listMessages(db, threadId, { limit: EARLIER_MESSAGES })).items.reverse()
    : [];
  const jpegs = await picturesAmong(db, files);
  return model({ language, facts, earlier, text, jpegs }).catch((error: Error) => {
    // Only the name: a parser's message quotes the reply, which may quote the user.
    log.warn({ cause: error.name }, 'The assistant’s model failed, so the guide answered');
    return undefined;
  });
}

/** Emergency advice comes first and waits for no model. The safety note always comes last. */
export async function writeReply(
  core: Core,
  model: AssistantModel | undefined,
  asked: Asked,
): Promise<Reply> {
  const { urgent, facts, paragraphs, suggestions, subject } = consult(asked);
  const written = model && urgent.length === 0 ? await askModel(core, model, asked, facts) : undefined;
  return {
    text: [...urgent, ...(written ? [written] : paragraphs), guideTexts.safetyNote[asked.language]].join(
      '\n\n',
    ),
    urgent: urgent.length > 0,
    suggestions: written ? [] : suggestions,
    subject,
  };
}
