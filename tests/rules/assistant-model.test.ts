import type { ServerResponse } from 'node:http';
import { afterAll, expect, test } from 'vitest';
import { chatCompletionsModel, type Prompt } from '../../server/assistant/model';
import { completionOf, startModelServer } from '../support/model-server';

const standIn = await startModelServer();
afterAll(standIn.close);

const prompt: Prompt = {
  language: 'mr',
  facts: ['P0301: Cylinder 1 misfire.'],
  earlier: [
    { role: 'user', text: 'Hello' },
    { role: 'assistant', text: 'What is wrong?' },
  ],
  text: 'What is this?',
  jpegs: [Uint8Array.of(1, 2, 3)],
};

test.each(['', '/', '/v1', '/v1/', '/v1/chat/completions'])(
  'sends facts, history and photo to the address + "%s"',
  async (path) => {
    standIn.answer = completionOf('<think>Hmm.</think>\n A misfire. ');
    const model = chatCompletionsModel({ url: standIn.url + path, model: 'small' });
    expect(await model(prompt)).toBe('A misfire.');
    expect(standIn.calls.at(-1)).toMatchObject({
      path: '/v1/chat/completions',
      body: {
        model: 'small',
        messages: [
          { role: 'system', content: expect.stringMatching(/Marathi.*P0301: Cylinder 1 misfire/s) },
          { role: 'user', content: 'Hello' },
          { role: 'assistant', content: 'What is wrong?' },
          {
            role: 'user',
            content: [
              { type: 'text', text: 'What is this?' },
              { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,AQID' } },
            ],
          },
        ],
      },
    });
  },
);

test.each<[string, (response: ServerResponse) => unknown]>([
  ['an error', (response) => response.writeHead(503).end()],
  ['a page that is not JSON', (response) => response.end('<html>')],
  ['no choices', (response) => response.end('{"choices":[]}')],
  ['an empty reply', completionOf(' ')],
  ['a reply that was cut short', completionOf('It is safe to drive unless', 'length')],
  ['a dropped connection', (response) => response.destroy()],
  ['silence', () => undefined],
])('rejects on %s', async (_, answer) => {
  standIn.answer = answer;
  await expect(chatCompletionsModel({ url: standIn.url, timeoutMs: 300 })(prompt)).rejects.toThrow();
});
