import type { AssistantReply } from '@marea/core';
import type { Rule } from './rules';

/** An urgent reply stays short. An everyday one answers all that she asked. */
const MOST_FLAGS = 4;

const IF_URGENT =
  'If you feel very unwell or unsafe, or things get worse quickly, call your local emergency services.';

const advice = {
  urgent:
    'What you describe can need urgent care. Please call your local emergency services or go to the nearest emergency department now. Don’t drive yourself, and ask someone to stay with you.',
  matched: `This is general information, and it can’t tell what is behind a symptom. A professional can. ${IF_URGENT}`,
  unmatched: `I couldn’t match that to a topic, which says nothing about how serious it is. Try again with more detail, such as where you feel it and since when, or talk to a professional. ${IF_URGENT}`,
};

/** Beside a red flag, everyday tips would read as a reason to wait, so they are left out. */
export function replyFor(matched: Rule[]): AssistantReply {
  const flags = matched.filter(rule => rule.redFlag);
  const red_flag = flags.length > 0;
  const specific = flags.filter(rule => !rule.lastResort);
  const shown = [specific, flags, matched].find(list => list.length > 0) ?? [];
  const urgent = [...new Set(shown.map(rule => rule.opening ?? advice.urgent))].join('\n\n');
  const topics = red_flag ? shown.slice(0, MOST_FLAGS) : shown;
  return {
    red_flag,
    topics: topics.map(({ key, title, summary, specialty, source }) => ({
      key,
      title,
      summary,
      red_flag,
      specialty,
      source,
    })),
    advice: red_flag ? urgent : shown.length > 0 ? advice.matched : advice.unmatched,
  };
}
