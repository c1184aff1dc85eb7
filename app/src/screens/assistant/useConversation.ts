import { useState } from 'react';
import { messageOf } from '@api/errors';
import { useAskAssistant } from '@hooks/queries/assistant';
import { assistant } from '@i18n/assistant';
import { type AssistantReply, recentMessages } from '@marea/core';

export interface Exchange {
  input: string;
  reply: AssistantReply;
}

interface Conversation {
  exchanges: Exchange[];
  text: string;
  setText(text: string): void;
  chosen: string[];
  toggle(symptom: string): void;
  send(): void;
  /** Her words, while their reply is on its way. */
  waitingFor?: string;
  error?: string;
}

/** What she typed and chose is cleared only once it has been answered. */
export function useConversation(): Conversation {
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState<string[]>([]);
  const ask = useAskAssistant();

  function send(): void {
    const input = [...chosen, text.trim()].filter(Boolean).join(', ');
    const earlier = recentMessages(exchanges.map(exchange => exchange.input));
    ask.mutate(
      { input, earlier },
      {
        onSuccess: reply => {
          setExchanges(before => [...before, { input, reply }]);
          setText(now => (now.startsWith(text) ? now.slice(text.length).trimStart() : now));
          setChosen(now => now.filter(symptom => !chosen.includes(symptom)));
        },
      },
    );
  }

  return {
    exchanges,
    text,
    setText,
    chosen,
    toggle: symptom =>
      setChosen(now =>
        now.includes(symptom) ? now.filter(each => each !== symptom) : [...now, symptom],
      ),
    send,
    waitingFor: ask.isPending ? ask.variables.input : undefined,
    error: ask.error ? assistant.failed(messageOf(ask.error)) : undefined,
  };
}
