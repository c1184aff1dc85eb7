import { assistantQuestionSchema, assistantReplySchema } from '@marea/core';
import type { Routes } from '../subject';
import { matchRules } from './match';
import { replyFor } from './reply';
import { storeRules } from './storeRules';
import { assistantSessions } from './tables';

export const routes: Routes = async app => {
  await storeRules(app.services.database.asServer);

  app.post(
    '/assistant/match',
    {
      schema: {
        summary: 'Match her words to educational topics and red flags',
        body: assistantQuestionSchema,
        response: { 200: assistantReplySchema },
      },
    },
    async ({ caller, body: { input, earlier } }) => {
      const matched = matchRules(input, earlier);
      const matched_codes = [...new Set(matched.map(rule => rule.code))];
      await caller.db
        .insert(assistantSessions)
        .values({ user_id: caller.id, input, matched_codes });
      return replyFor(matched);
    },
  );
};
