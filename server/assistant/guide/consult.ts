import { say, type Language, type Phrase } from '@shared/phrase';
import type { AttachmentType } from '@shared/rules/assistant';
import { cue, leak, simplify } from './cues';
import { emergenciesIn } from './emergencies';
import { explainCodes } from './explain-codes';
import { findCodes } from './find-codes';
import { describeFindings, gravestFirst } from './findings';
import { asksMore, isSmallTalk } from './follow-up';
import { judgeLeak, leakCluesIn, type LeakClues } from './leaks';
import { symptoms } from './symptoms';
import { colourAnswers, guideTexts, placeAnswers } from './texts';

/** What a conversation was last about, so that "green" or "can I drive?" has a meaning. */
export interface Subject {
  codes?: string[];
  symptoms?: string[];
  leak?: LeakClues;
}

export interface Question {
  text: string;
  language: Language;
  files: readonly { type: AttachmentType; codes: readonly string[] }[];
  subject: Subject;
}

export interface Guidance {
  /** Fixed advice that opens the reply, whoever writes the rest. */
  urgent: string[];
  /** What the guide knows of the matter. */
  facts: string[];
  /** The guide's own reply after the urgent advice: the facts, with its limits and questions. */
  paragraphs: string[];
  suggestions: string[];
  subject: Subject;
}

const MOST_SYMPTOMS = 3;
const LEAK = cue(leak);

function subjectOf({ text, files, subject: last }: Question, words: string, urgent: boolean): Subject {
  const codes = [...new Set([...findCodes(text), ...files.flatMap((file) => file.codes)])];
  const named = symptoms.filter(({ sign }) => sign.test(words)).map(({ name }) => name);
  // An emergency is no time for tips, or for questions about colour.
  if (urgent) return { codes };

  const clues = leakCluesIn(words);
  const isNew = codes.length + named.length > 0;
  const answersLeak = last.leak && !isNew && (clues.colour ?? clues.place);
  if (LEAK.test(words) || answersLeak) {
    const leak = { colour: clues.colour ?? last.leak?.colour, place: clues.place ?? last.leak?.place };
    return { codes, symptoms: named, leak };
  }
  return files.length === 0 && asksMore(words) ? last : { codes, symptoms: named };
}

function leakQuestion(clues: LeakClues | undefined): { ask: Phrase; answers: Phrase[] } | undefined {
  if (!clues || clues.place === 'wheel' || (clues.colour && clues.place)) return undefined;
  if (clues.colour) return { ask: guideTexts.askPlace, answers: Object.values(placeAnswers) };
  const ask = clues.place ? guideTexts.askColour : guideTexts.askColourAndPlace;
  return { ask, answers: Object.values(colourAnswers) };
}

function remarksOn({ files, language }: Question): string[] {
  const codes = [...new Set(files.flatMap((file) => file.codes))].join(', ');
  const unread = new Set(files.filter((file) => file.codes.length === 0).map((file) => file.type));
  return [
    ...(codes ? [say(language, guideTexts.codesRead, { codes })] : []),
    ...(unread.has('report') ? [guideTexts.noCodesRead[language]] : []),
    ...(unread.has('photo') ? [guideTexts.cannotSee[language]] : []),
  ];
}

/** Words that were not understood may tell of something grave, so only an open question outlasts them. */
function subjectAfterMiss({ subject }: Question, words: string): Subject {
  if (isSmallTalk(words)) return subject;
  return leakQuestion(subject.leak) ? { leak: subject.leak } : {};
}

/** The built-in guide's answer to one message. */
export function consult(question: Question): Guidance {
  const { language } = question;
  const words = simplify(question.text);
  const urgent = emergenciesIn(words).map((advice) => advice[language]);
  const subject = subjectOf(question, words, urgent.length > 0);

  const codes = explainCodes(subject.codes ?? [], language);
  const named = gravestFirst(symptoms.filter(({ name }) => subject.symptoms?.includes(name)))
    .slice(0, MOST_SYMPTOMS)
    .map(({ name, advice, verdict }) => ({ advice: `${name}. ${advice}`, verdict }));
  const fluid = subject.leak && judgeLeak(subject.leak);
  const findings = [...codes.findings, ...named, ...(fluid ? [fluid] : [])];
  const facts = [...describeFindings(findings, language, urgent.length > 0), ...codes.more];

  const asked = leakQuestion(subject.leak);
  const understood = urgent.length + facts.length > 0 || asked !== undefined;
  const closing = asked?.ask ?? (understood ? undefined : guideTexts.describe);
  return {
    urgent,
    facts,
    paragraphs: [...remarksOn(question), ...facts, ...(closing ? [closing[language]] : [])],
    suggestions: asked?.answers.map((answer) => answer[language]) ?? [],
    // After an emergency, a follow-up must not bring back a milder verdict.
    subject: urgent.length > 0 ? {} : understood ? subject : subjectAfterMiss(question, words),
  };
}
