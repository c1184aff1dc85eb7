import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { SetupError } from '../errors';
import {
  endingSchema,
  FIRST_CHARACTERS,
  FORMAT_VERSION,
  headerSchema,
  headingSchema,
  type Ending,
  type Header,
  type Heading,
} from './format';

const BATCH_CHARACTERS = 500_000;

export class BadBackupError extends SetupError {}

export type Part =
  | { header: Header }
  /** The rows are still JSON text, which the database parses. */
  | { heading: Heading; rows: string[] }
  | { ending: Ending };

const foreign = (file: string): Error => new BadBackupError(`${file} is not a Marea backup.`);
const damaged = (file: string): Error => new BadBackupError(`${file} is cut short or damaged.`);

export const fromNewerRelease = (file: string): Error =>
  new BadBackupError(`${file} was written by a newer release of Marea. Upgrade this one first.`);

/** Not `readline`, which also ends a line at characters that a note may hold. */
async function* linesOf(file: string): AsyncGenerator<string[]> {
  const text = pipeline(createReadStream(file), createGunzip({ chunkSize: 1 << 16 }), () => {});
  let rest = '';
  let isOurs = false;
  try {
    for await (const piece of text.setEncoding('utf8') as AsyncIterable<string>) {
      isOurs ||= piece.startsWith(FIRST_CHARACTERS);
      if (!isOurs) break;
      const lines = piece.split('\n');
      lines[0] = rest + lines[0];
      rest = lines.pop()!;
      yield lines;
    }
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    if (!code.startsWith('Z_')) throw new SetupError(`Cannot read ${file} (${code}).`);
    if (isOurs || (code === 'Z_BUF_ERROR' && text.bytesWritten > 0)) throw damaged(file);
  }
  if (!isOurs) throw foreign(file);
  if (rest) throw damaged(file);
}

/** The file's parts in order. It throws as soon as the file proves not to be a whole backup. */
export async function* readBackup(file: string): AsyncGenerator<Part> {
  function parse(line: string): { version?: number } {
    try {
      return Object(JSON.parse(line));
    } catch {
      throw damaged(file);
    }
  }
  let header: Header | undefined, heading: Heading | undefined, ending: Ending | undefined;
  let rows: string[] = [];
  let [count, characters] = [0, 0];

  for await (const lines of linesOf(file)) {
    for (const line of lines) {
      const isRow = line.startsWith('[');
      if (ending || (isRow && !heading)) throw damaged(file);
      if (heading && rows.length > 0 && (!isRow || characters >= BATCH_CHARACTERS)) {
        yield { heading, rows };
        [rows, characters] = [[], 0];
      }
      if (isRow) {
        rows.push(line);
        characters += line.length;
        count++;
      } else if (header) {
        heading = headingSchema.safeParse(parse(line)).data;
        ending = endingSchema.safeParse(parse(line)).data;
        if (!heading && !ending) throw damaged(file);
      } else {
        if (Number(parse(line).version) > FORMAT_VERSION) throw fromNewerRelease(file);
        header = headerSchema.safeParse(parse(line)).data;
        if (!header) throw damaged(file);
        yield { header };
      }
    }
  }
  if (ending?.rows !== count) throw damaged(file);
  yield { ending };
}

/** Reads the whole file, checksum included, and keeps only its first and last lines. */
export async function checkBackup(file: string): Promise<Header & Ending> {
  const summary = {};
  for await (const part of readBackup(file)) {
    if ('header' in part) Object.assign(summary, part.header);
    if ('ending' in part) Object.assign(summary, part.ending);
  }
  return summary as Header & Ending;
}
