import { xoroshiro128plus } from 'pure-rand';
import { addDays, findMoodPatterns, type MoodDiary, type MoodPattern } from '../src';

export const SIMULATED_TODAY = '2026-06-30';

const DEFAULTS = {
  days: 120,
  /** Of mood, from one day to the next. */
  correlation: 0.3,
  level: 3.4,
  deviation: 0.8,
  /** The deviation of a drift that lasts for about two months. */
  drift: 0,
  /** The chance that a day is a 1, whatever else is going on. */
  crashes: 0,
  loggedShare: 0.8,
  tags: 12,
  tagShare: 0.25,
  /** Of each tag, from one day to the next. */
  streakiness: 0,
  /** Added to mood on the days of "tag 0". */
  tagEffect: 0,
  premenstrualEffect: 0,
  periodEffect: 0,
};

export type Simulation = Partial<typeof DEFAULTS>;

/** A made-up diary ending on `SIMULATED_TODAY`, with cycles of 25 to 31 days and moods of 1 to 5. */
export function simulatedDiary(seed: number, simulation: Simulation = {}): MoodDiary {
  const s = { ...DEFAULTS, ...simulation };
  const generator = xoroshiro128plus(seed);
  generator.unsafeJump();
  const uniform = () => ((generator.unsafeNext() >>> 0) + 0.5) / 2 ** 32;
  const normal = () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  const carried = (value, correlation) =>
    correlation * value + Math.sqrt(1 - correlation ** 2) * normal();
  const dateOf = day => addDays(SIMULATED_TODAY, day + 1 - s.days);

  const starts = [-Math.floor(uniform() * 28)];
  while (starts.at(-1) < s.days) starts.push(starts.at(-1) + 25 + Math.floor(uniform() * 7));

  const logs = [];
  let noise = normal();
  let drift = normal();
  let tagged = Array.from({ length: s.tags }, () => uniform() < s.tagShare);
  for (let day = 0; day < s.days; day++) {
    noise = carried(noise, s.correlation);
    drift = carried(drift, 0.985);
    tagged = tagged.map(was => (uniform() < s.streakiness ? was : uniform() < s.tagShare));
    const effect =
      (tagged[0] ? s.tagEffect : 0) +
      (starts.some(start => day >= start - 7 && day < start) ? s.premenstrualEffect : 0) +
      (starts.some(start => day >= start && day < start + 5) ? s.periodEffect : 0);
    const felt = Math.round(s.level + s.deviation * noise + s.drift * drift + effect);
    const mood = uniform() < s.crashes ? 1 : Math.min(5, Math.max(1, felt));
    if (uniform() >= s.loggedShare) continue;
    const mood_tags = tagged.flatMap((on, tag) => (on ? [`tag ${tag}`] : []));
    logs.push({ date: dateOf(day), mood, mood_tags });
  }

  const periods = starts
    .filter(start => start < s.days)
    .map(start => ({
      start_date: dateOf(start),
      end_date: start + 4 < s.days ? dateOf(start + 4) : null,
    }));
  return { logs, periods, today: SIMULATED_TODAY };
}

/** The share of seeded diaries with a finding that `counts`. */
export function findingRate(
  diaries: number,
  simulation: Simulation,
  counts: (pattern: MoodPattern) => boolean = () => true,
): number {
  let hits = 0;
  // Each kind of diary has its own seeds, so the rows of a table do not share their luck.
  const base = [...JSON.stringify(simulation)].reduce((h, c) => (h * 31 + c.charCodeAt(0)) | 0, 0);
  for (let i = 0; i < diaries; i++) {
    if (findMoodPatterns(simulatedDiary((base + i) | 0, simulation)).some(counts)) hits++;
  }
  return hits / diaries;
}
