import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export const completionOf =
  (content: string | null, finishReason = 'stop') =>
  (response: ServerResponse) =>
    response.end(
      JSON.stringify({ choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }] }),
    );

/** Stands in for llama.cpp or Ollama, on loopback. Set `answer` to choose what it does. */
export async function startModelServer() {
  const server = createServer(async (request, response) => {
    standIn.calls.push({
      path: request.url,
      body: await json(request),
    });
    standIn.answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const standIn = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls: [] as { path?: string; body: any }[],
    answer: completionOf('That looks like coolant.') as (response: ServerResponse) => unknown,
    close: () => server.close().closeAllConnections(),
  };
  return standIn;
}
