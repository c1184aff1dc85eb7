import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { scaleFor, sharesOf, type Weights } from '../src/assistant/weights/weigh';

export interface Lesson {
  label: string;
  clues: string[];
}

const ROUNDS = 20;
const RATE = 0.15;
/** A clue that is rarer than this says more about one example than about a rule. */
const FEWEST_USES = 2;
/** Errors smaller than this change nothing, which keeps most weights at zero. */
const SMALLEST_ERROR = 0.003;
/** In tenths. Halfway through, lighter weights are dropped and the rest make up for them. */
const LIGHTEST = 1.5;

interface Row {
  weights: Float64Array;
  /** AdaGrad's sums of squared errors. Infinity pins a dropped weight at zero. */
  squares: Float64Array;
}

function rowsFor(lessons: Lesson[], labels: number): Map<string, Row> {
  const uses = new Map<string, number>();
  for (const { clues } of lessons)
    for (const clue of clues) uses.set(clue, (uses.get(clue) ?? 0) + 1);
  const common = [...uses].filter(([, count]) => count >= FEWEST_USES).map(([clue]) => clue);
  return new Map(
    common
      .sort()
      .map(clue => [
        clue,
        { weights: new Float64Array(labels), squares: new Float64Array(labels).fill(0.1) },
      ]),
  );
}

function learn(rows: Row[], answer: number, labels: string[]): void {
  const scale = scaleFor(rows.length);
  const sums = labels.map((_, at) => rows.reduce((sum, row) => sum + row.weights[at]! * scale, 0));
  sharesOf(sums).forEach((share, at) => {
    const error = (share - Number(at === answer)) * scale;
    if (Math.abs(error) < SMALLEST_ERROR) return;
    for (const { weights, squares } of rows) {
      squares[at]! += error * error;
      weights[at]! -= (RATE * error) / Math.sqrt(squares[at]!);
    }
  });
}

function dropLight({ weights, squares }: Row): void {
  weights.forEach((weight, at) => {
    if (Math.abs(weight) * 10 >= LIGHTEST) return;
    weights[at] = 0;
    squares[at] = Infinity;
  });
}

/**
 * Seeded multinomial logistic regression. Each step hides half of an example's clues, so that no
 * rule leans on one word.
 */
export function fit(lessons: Lesson[]): Weights {
  const labels = [...new Set(lessons.map(lesson => lesson.label))].sort();
  const rows = rowsFor(lessons, labels.length);
  const random = xoroshiro128plus(1);
  const upTo = (most: number): number => unsafeUniformIntDistribution(0, most, random);
  for (let round = 0; round < ROUNDS; round++) {
    if (round === ROUNDS / 2) rows.forEach(dropLight);
    for (let step = 0; step < lessons.length; step++) {
      const { label, clues } = lessons[upTo(lessons.length - 1)]!;
      const shown = clues.flatMap(clue => (upTo(1) && rows.get(clue)) || []);
      if (shown.length > 0) learn(shown, labels.indexOf(label), labels);
    }
  }
  const entries = [...rows].map(([clue, { weights }]): [string, number[]] => {
    const tenths = [...weights].map(weight => Math.round(weight * 10));
    return [clue, tenths.flatMap((weight, at) => (weight ? [at, weight] : []))];
  });
  return { labels, clues: Object.fromEntries(entries) };
}
