import type {
  Conversation,
  ConversationSide,
  Message,
  MessagesQuery,
  OpenConversation,
  Page,
} from '@marea/core';
import { http } from '../client';

export async function listConversations(
  side: ConversationSide,
  cursor?: string,
): Promise<Page<Conversation>> {
  return (await http.get('/conversations', { params: { side, cursor } })).data;
}

export async function getConversation(id: string): Promise<Conversation> {
  return (await http.get(`/conversations/${encodeURIComponent(id)}`)).data;
}

/** Finds the thread with this person, or starts it. Safe to repeat. */
export async function openConversation(person: OpenConversation): Promise<Conversation> {
  return (await http.post('/conversations', person)).data;
}

export async function listMessages(params: MessagesQuery): Promise<Page<Message>> {
  return (await http.get('/messages', { params })).data;
}
