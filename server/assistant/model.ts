import { z } from 'zod';
import type { Language } from '@shared/phrase';
import { SECOND_MS } from '@shared/rules/india-time';
import { tidy } from '@shared/rules/typed-text';

export interface Prompt {
  language: Language;
  /** What the guide knows of the matter. */
  facts: readonly string[];
  /** Oldest first. */
  earlier: readonly { role: 'user' | 'assistant'; text: string }[];
  text: string;
  jpegs: readonly Uint8Array[];
}

/** Writes a reply in place of the guide. When it rejects, the guide answers. */
export type AssistantModel = (prompt: Prompt) => Promise<string>;

export interface ModelSettings {
  /** The server's origin, or its base that ends in `/v1`. */
  url: string;
  /** Ollama needs it; llama.cpp ignores it. */
  model?: string;
  timeoutMs?: number;
}

/** Leaves the guide time to answer before the app gives up, at 15 s. */
const TIMEOUT_MS = 12 * SECOND_MS;
const MAX_REPLY_LENGTH = 4000;

const languageNames = { en: 'English', mr: 'Marathi', hi: 'Hindi' };

const instructions = ({ language, facts }: Prompt): string =>
  [
    'You advise riders and drivers in India whose bike or car has a fault.',
    `Answer in ${languageNames[language]}, in plain text without Markdown, in at most 150 words.`,
    'Say what is likely, what to check and whether it is safe to drive on. Say so when you are unsure.',
    'Describe a photo only if you were given one. Never guess the meaning of a trouble code.',
    'You cannot send, book or call anyone. For a mechanic, the user must tap Get Help.',
    ...(facts.length > 0 ? ['Rely on these facts, and never contradict them:', ...facts] : []),
  ].join('\n');

function contentOf({ text, jpegs }: Prompt): unknown {
  if (jpegs.length === 0) return text;
  const pictures = jpegs.map((jpeg) => ({
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}` },
  }));
  return [{ type: 'text', text }, ...pictures];
}

const choice = z.object({
  // Advice that was cut short may have lost its warning.
  finish_reason: z.literal('stop').nullish(),
  message: z.object({
    content: z
      .string()
      .transform((content) => tidy(content.split('</think>').at(-1) ?? ''))
      .pipe(z.string().min(1).max(MAX_REPLY_LENGTH)),
  }),
});
const completion = z.object({ choices: z.tuple([choice], z.unknown()) });

/** A self-hosted model behind the chat-completions protocol of llama.cpp and Ollama. */
export function chatCompletionsModel({ url, model, timeoutMs = TIMEOUT_MS }: ModelSettings): AssistantModel {
  const endpoint = url.replace(/(\/v1)?(\/chat\/completions)?\/?$/, '/v1/chat/completions');
  return async (prompt) => {
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
      body: JSON.stringify({
        model,
        stream: false,
        temperature: 0.2,
        max_tokens: 800,
        messages: [
          { role: 'system', content: instructions(prompt) },
          ...prompt.earlier.map(({ role, text }) => ({ role, content: text })),
          { role: 'user', content: contentOf(prompt) },
        ],
      }),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`The model's server answered ${response.status}`);
    }
    return completion.parse(await response.json()).choices[0].message.content;
  };
}
