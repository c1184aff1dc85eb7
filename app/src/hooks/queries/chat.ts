import {
  useMutation,
  type UseMutationResult,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { queryClient } from '@api/queryClient';
import { queryKeys } from '@api/queryKeys';
import { getConversation, listConversations, openConversation } from '@api/services/chat';
import { type Conversation, type ConversationSide, mergeMessages, type Message } from '@marea/core';
import { signedInId } from '@store/session';
import { type Messenger, messengerOf } from '../../chat/messenger';
import type { Unsent } from '../../chat/outbox';
import { fetchEarlierMessages, fetchNewMessages } from '../../chat/threads';
import { type Pages, usePages } from './usePages';

export type ConversationTarget =
  { conversationId: string } | { professionalId: string } | { memberId: string };

/** Messages arrive live for as long as the calling component is mounted. */
export function useMessenger(): Messenger {
  const [messenger] = useState(() => messengerOf(signedInId() ?? ''));
  useEffect(() => messenger.listen(), [messenger]);
  return messenger;
}

export function useUnsent(messenger: Messenger): Unsent[] {
  return useStore(messenger.outbox.store);
}

/** The server lists a thread once it has a message, so those with only `unsent` ones are added. */
export function useConversations(side: ConversationSide, unsent: Unsent[]): Pages<Conversation> {
  const pages = usePages(queryKeys.conversations('list', side), cursor =>
    listConversations(side, cursor),
  );
  const missing = new Set(pages.items && unsent.map(message => message.conversationId));
  for (const { id } of pages.items ?? []) missing.delete(id);
  const unlisted = useQueries({
    queries: [...missing].map(conversationId => conversationQuery({ conversationId })),
  })
    .flatMap(({ data }) => data ?? [])
    .filter(({ member_id }) => (member_id === signedInId()) === (side === 'member'));
  return { ...pages, items: pages.items && [...unlisted, ...pages.items] };
}

function fetchConversation(target: ConversationTarget): Promise<Conversation> {
  if ('conversationId' in target) return getConversation(target.conversationId);
  if ('memberId' in target) return openConversation({ member_id: target.memberId });
  return openConversation({ professional_id: target.professionalId });
}

/** Lets a thread opened from a list show its name at once, offline too. */
export function rememberConversation(conversation: Conversation): void {
  const target = { conversationId: conversation.id };
  queryClient.setQueryData(queryKeys.conversations('one', target), conversation);
}

function conversationQuery(target: ConversationTarget): UseQueryOptions<Conversation> {
  return {
    queryKey: queryKeys.conversations('one', target),
    queryFn: () => fetchConversation(target),
    staleTime: 0,
  };
}

export function useConversation(target: ConversationTarget): UseQueryResult<Conversation> {
  return useQuery(conversationQuery(target));
}

/** Oldest first. Each fetch adds to what is known, so a push that overtakes it is not lost. */
export function useThread(conversationId: string): UseQueryResult<Message[]> {
  return useQuery({
    queryKey: queryKeys.messages(conversationId),
    queryFn: () => fetchNewMessages(conversationId),
    structuralSharing: (known = [], arrived) =>
      mergeMessages(known as Message[], arrived as Message[]),
    staleTime: 0,
  });
}

export function useEarlierMessages(conversationId: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => fetchEarlierMessages(conversationId) });
}
