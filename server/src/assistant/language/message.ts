import { isDenied, isNegator } from './negation';
import type { Concept, Phrase, Slot } from './phrases';
import type { Token } from './reader';
import { stemSet } from './stem';

/** Skipped freely between the slots of a phrase, so that "my arm is really numb" is "arm numb". */
const FILLERS = stemSet(
  `a an the my her his our their i she am is are was were be been have it its just really so very
   too still even literally all that this feel felt get got gotten keep kept now also actually
   honestly kind sort quite pretty bit little super already completely totally absolutely basically
   genuinely ever any some own rather seem seriously fucking bloody both don only much fully become became`,
);
const MOST_FILLERS = 5;
const GAP = 4;
const WIDE_GAP = 10;

/** From each start, the ends. */
type Spans = Map<number, number[]>;
const NOWHERE: Spans = new Map();

function addSpan(spans: Spans, start: number, end: number): void {
  const ends = spans.get(start) ?? [];
  if (!ends.includes(end)) spans.set(start, [...ends, end]);
}

/**
 * Finds phrases in one message. A phrase has a bounded reach and each concept is looked for once,
 * so the work grows in step with the message's length.
 */
export class Message {
  private readonly found = new Map<string, Spans>();

  constructor(
    readonly tokens: Token[],
    private readonly concepts: ReadonlyMap<string, Concept>,
    /** The message that this is a part of. What is not in the whole is not looked for. */
    private readonly whole?: Message,
  ) {
    tokens.forEach((readings, at) => {
      for (const reading of readings) {
        const key = reading === '.' || reading === ',' ? '$' : /^\d/.test(reading) ? '#' : reading;
        if (!this.found.has(key)) this.found.set(key, new Map());
        addSpan(this.found.get(key)!, at, at + 1);
      }
    });
  }

  says(phrase: Phrase): boolean {
    return this.locate(phrase).some(([start]) => !isDenied(this.tokens, start));
  }

  private spansOf(key: string): Spans {
    const known = this.found.get(key);
    if (known) return known;
    if (key[0] !== '@' && key[0] !== '#') return NOWHERE;
    const spans = key[0] === '@' ? this.conceptSpans(key) : this.numbersIn(key);
    this.found.set(key, spans);
    return spans;
  }

  private numbersIn(range: string): Spans {
    const [least = 0, most = least] = range.slice(1).split('-').map(Number);
    const numbers = [...(this.found.get('#') ?? [])];
    const valueAt = (at: number): number => Number(this.tokens[at]![0]);
    return new Map(numbers.filter(([at]) => valueAt(at) >= least && valueAt(at) <= most));
  }

  private conceptSpans(key: string): Spans {
    if (this.whole?.spansOf(key).size === 0) return NOWHERE;
    const { phrases, exceptions, deniable } = this.concepts.get(key)!;
    const matches = phrases.flatMap(phrase => this.locate(phrase));
    if (matches.length === 0) return NOWHERE;
    const excepted = new Uint8Array(this.tokens.length);
    for (const [start, end] of exceptions.flatMap(phrase => this.locate(phrase)))
      excepted.fill(1, start, end);
    const spans: Spans = new Map();
    for (const [start, end] of matches)
      if (!excepted.subarray(start, end).includes(1) && !(deniable && isDenied(this.tokens, start)))
        addSpan(spans, start, end);
    return spans;
  }

  private locate(phrase: Phrase): [number, number][] {
    const [first] = phrase;
    if (first?.kind !== 'needed') return [];
    const matches: [number, number][] = [];
    for (const choice of first.choices)
      for (const start of this.spansOf(choice[0]!).keys()) {
        let ends = this.follow(choice, start);
        for (let slot = 1; slot < phrase.length && ends.length > 0; slot++)
          ends = this.step(phrase[slot]!, ends);
        for (const end of ends) matches.push([start, end]);
      }
    return matches;
  }

  private follow(keys: string[], start: number): number[] {
    let ends = this.spansOf(keys[0]!).get(start) ?? [];
    for (let next = 1; next < keys.length && ends.length > 0; next++)
      ends = ends.flatMap(at => this.spansOf(keys[next]!).get(at) ?? []);
    return ends;
  }

  private step(slot: Slot, from: number[]): number[] {
    if (slot.kind === 'gap') return this.across(from, slot.wide);
    const choices = slot.choices.filter(([key]) => this.spansOf(key!).size > 0);
    const endsAt = (at: number): number[] => choices.flatMap(choice => this.follow(choice, at));
    if (slot.kind === 'forbidden') return from.filter(at => endsAt(at).length === 0);
    const ends = new Set(slot.kind === 'optional' ? from : []);
    if (choices.length > 0)
      for (const at of this.pastFillers(from)) for (const end of endsAt(at)) ends.add(end);
    return [...ends];
  }

  private pastFillers(from: number[]): number[] {
    return this.reach(from, MOST_FILLERS, token => FILLERS.has(token[0]!));
  }

  /** A narrow gap stays in its clause and never jumps a negator: "pain is not severe". */
  private across(from: number[], wide: boolean): number[] {
    if (wide) return this.reach(from, WIDE_GAP, () => true);
    return this.reach(from, GAP, token => !isNegator(token) && !/^([.,]|but)$/.test(token[0]!));
  }

  private reach(from: number[], most: number, passes: (token: Token) => boolean): number[] {
    const reached = new Set(from);
    for (const start of from)
      for (let at = start; at < start + most && at < this.tokens.length; at++) {
        if (!passes(this.tokens[at]!)) break;
        reached.add(at + 1);
      }
    return [...reached];
  }
}
