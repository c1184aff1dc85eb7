import type { AssistantQuestion, AssistantReply } from '@marea/core';
import { http } from '../client';

export async function askAssistant(question: AssistantQuestion): Promise<AssistantReply> {
  return (await http.post<AssistantReply>('/assistant/match', question)).data;
}
