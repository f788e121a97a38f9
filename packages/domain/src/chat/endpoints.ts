import { z } from 'zod';
import { memberSummary } from '../account/member.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { byId, editOf, id, instant, optionalText, pageOf, pageQuery, requiredText } from '../api/schemas.ts';
import { attachment, attachmentKind } from '../attachments/attachment.ts';
import { MAX_GROUP_MEMBERS, MAX_MESSAGE_LENGTH } from './limits.ts';

const messageContent = z
  .object({
    body: optionalText(MAX_MESSAGE_LENGTH).default(''),
    attachmentId: id.optional(),
    gifId: z
      .string()
      .regex(/^[A-Za-z0-9]{1,64}$/)
      .optional(),
    link: z
      .string()
      .regex(/^\/(flight|spot|event)\/[0-9a-f-]{36}$/)
      .optional()
      .describe('With its title as the body.'),
  })
  .refine(({ body, attachmentId, gifId }) => body || attachmentId || gifId, {
    path: ['body'],
    params: { code: 'message_empty' },
  });

const messageInput = messageContent.safeExtend({ conversationId: id });

const message = z.object({
  id,
  conversationId: id,
  seq: z.number(),
  author: memberSummary.nullable(),
  body: z.string(),
  attachment: attachment.nullable(),
  gifId: z.string().nullable(),
  link: z.string().nullable(),
  note: z
    .enum(['joined', 'removed'])
    .nullable()
    .describe('In place of content: what happened to its author in the group.'),
  createdAt: instant,
  editedAt: instant.nullable(),
});

const conversation = z.object({
  id,
  kind: z.enum(['direct', 'group', 'event', 'lounge']),
  title: z.string().nullable(),
  /** Null in a group, and once the other member is gone. */
  peer: memberSummary.nullable(),
  isRequest: z.boolean(),
  muted: z.boolean(),
  unread: z.number(),
  activeAt: instant,
  latest: z.object({ body: z.string(), kind: attachmentKind.nullable(), authorName: z.string() }).nullable(),
});

export const groupInput = z.object({ title: requiredText(120), add: z.array(id).max(MAX_GROUP_MEMBERS) });

export type Message = z.infer<typeof message>;
export type MessageInput = z.infer<typeof messageInput>;
export type Conversation = z.infer<typeof conversation>;

export const chatEndpoints = {
  'GET /conversations': {
    summary: 'Own conversations, latest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(conversation),
  },
  'GET /conversations/unread': {
    summary: 'How many conversations that are not muted hold unread messages',
    access: 'member',
    response: z.object({ count: z.number() }),
  },
  'GET /conversations/:id': {
    summary: 'A conversation and its members',
    access: 'member',
    params: byId,
    response: conversation.extend({
      members: z.array(memberSummary),
      removable: z
        .array(z.object({ id, displayName: z.string() }))
        .describe("Empty unless the caller is the group's host."),
    }),
  },
  'PUT /members/:id/conversation': {
    summary: 'The direct conversation with a member, made if need be',
    access: 'member',
    params: byId,
    response: z.object({ id }),
    limit: { count: 120, seconds: 3600 },
  },
  'PUT /groups/:id': {
    summary: 'Make or rename a group, and add friends to it',
    access: 'member',
    params: byId,
    body: groupInput,
    limit: { count: 60, seconds: 3600 },
  },
  'PATCH /groups/:id': {
    summary: 'Rename a group, or add friends to it',
    access: 'member',
    params: byId,
    body: editOf(groupInput),
    limit: { count: 60, seconds: 3600 },
  },
  'DELETE /groups/:id/members/:memberId': {
    summary: 'As the host of a group, remove a member',
    access: 'member',
    params: byId.extend({ memberId: id }),
  },
  'PUT /conversations/:id/read': {
    summary: 'Mark a conversation read up to a message',
    access: 'member',
    params: byId,
    body: z.object({ seq: z.int32().min(0) }),
    limit: { count: 600, seconds: 60 },
  },
  'PUT /conversations/:id/mute': { summary: 'Mute a conversation', access: 'member', params: byId },
  'DELETE /conversations/:id/mute': { summary: 'Unmute a conversation', access: 'member', params: byId },
  'PUT /conversations/:id/membership': {
    summary: "Accept a stranger's request",
    access: 'member',
    params: byId,
  },
  'DELETE /conversations/:id/membership': {
    summary: 'Leave a conversation, or decline a request',
    access: 'member',
    params: byId,
  },
  'POST /conversations/:id/typing': {
    summary: 'Show the others that one is typing',
    access: 'member',
    params: byId,
  },
  'GET /conversations/:id/messages': {
    summary: 'Messages, newest first',
    access: 'member',
    params: byId,
    query: pageQuery,
    response: pageOf(message),
  },
  'GET /messages/:id': { summary: 'One message', access: 'member', params: byId, response: message },
  'PUT /messages/:id': {
    summary: 'Send a message. A repeat sends nothing.',
    access: 'member',
    params: byId,
    body: messageInput,
    response: message,
  },
  'PUT /direct-messages/:id': {
    summary: 'Send a message to a member, in the direct conversation, which is made if need be',
    access: 'member',
    params: byId,
    body: messageContent.safeExtend({ recipientId: id }),
    response: message,
    limit: { count: 120, seconds: 3600 },
  },
  'PATCH /messages/:id': {
    summary: 'Edit an own message',
    access: 'member',
    params: byId,
    body: z.object({ body: requiredText(MAX_MESSAGE_LENGTH) }),
    response: message,
  },
  'DELETE /messages/:id': { summary: 'Delete an own message, for everyone', access: 'member', params: byId },
  'GET /chat/delivery': {
    summary: "An access token for Twilio's client, where Twilio is set",
    access: 'member',
    response: z.object({ twilio: z.object({ token: z.string(), region: z.string().optional() }).nullable() }),
  },
} satisfies Endpoints;
