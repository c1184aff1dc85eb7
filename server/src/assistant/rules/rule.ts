import type { AssistantTopic } from '@marea/core';

export interface Wording extends Omit<AssistantTopic, 'red_flag'> {
  /** The nearest WHO ICD-10 symptom or encounter code. Stored, and never shown in a reply. */
  code: string;
  /** The ways to meet the rule, in the notation of docs/assistant.md. */
  when: string;
  /** Opens the reply in place of the usual urgent advice. */
  opening?: string;
  /** Shown only when no other red flag is. */
  lastResort?: boolean;
}

export interface Rule extends Wording {
  redFlag: boolean;
}

type Source = AssistantTopic['source'];

export const medlinePlus = (page: string): Source => ({
  name: 'MedlinePlus',
  url: `https://medlineplus.gov/${page}.html`,
});

export const cdcWarningSigns: Source = {
  name: 'CDC',
  url: 'https://www.cdc.gov/hearher/resources/news-media/recognizing-urgent-warning-signs.html',
};
