import { z } from 'zod';
import { attachmentTypes, checkMessage, MAX_UPLOAD_BYTES } from '../rules/assistant';
import { id, instant, page, pageQuery, ruled } from './fields';
import { routeTable } from './route';

const attachment = z.object({
  path: z.string().describe('Goes in `attachmentPaths`, and is where its owner downloads it'),
  type: z.enum(attachmentTypes),
  mediaType: z.enum(['image/jpeg', 'application/pdf']),
});
export type Attachment = z.output<typeof attachment>;

const chatMessage = z.object({
  id,
  threadId: id,
  role: z.enum(['user', 'assistant']),
  text: z.string().describe('A reply’s last paragraph is always its safety note'),
  attachments: z.array(attachment),
  urgent: z.boolean().describe('The reply opens with emergency advice'),
  suggestions: z.array(z.string()).describe('Answers to the reply’s question'),
  createdAt: instant,
});
export type ChatMessage = z.output<typeof chatMessage>;

const chatThread = z.object({ id, title: z.string(), createdAt: instant, updatedAt: instant });
export type ChatThread = z.output<typeof chatThread>;

const newMessage = z.object({
  threadId: id.nullish(),
  text: ruled(checkMessage).default(''),
  attachmentPaths: z.array(z.string().max(100)).max(3).nullish(),
});
export type NewMessage = z.output<typeof newMessage>;

const exchange = z.object({ threadId: id, message: chatMessage, reply: chatMessage });
export type Exchange = z.output<typeof exchange>;

export const assistantRoutes = routeTable({
  'POST /assistant/messages': {
    summary: 'Ask the assistant; 30 messages a day, then 429',
    access: ['customer'],
    body: newMessage,
    reply: exchange,
    creates: true,
    idempotent: true,
  },
  'GET /assistant/threads': {
    summary: 'The caller’s conversations, the last used first',
    access: ['customer'],
    query: pageQuery,
    reply: page(chatThread),
  },
  'GET /assistant/threads/:id/messages': {
    summary: 'A conversation’s messages',
    access: ['customer'],
    query: pageQuery,
    reply: page(chatMessage),
  },
  'POST /assistant/attachments': {
    summary: 'Upload a photo, or a report as a PDF or an image',
    access: ['customer'],
    query: z.object({ type: z.enum(attachmentTypes).default('photo') }),
    uploadLimit: MAX_UPLOAD_BYTES,
    reply: attachment,
    creates: true,
  },
  'GET /assistant/attachments/:id': {
    summary: 'An upload, for its owner alone',
    access: ['customer'],
    download: '*/*',
  },
});
