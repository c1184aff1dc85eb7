import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

let collect: (() => void) | undefined;

/**
 * Left alone, V8 lets the spent copies of an upload's chunks pile up to more than the file's own
 * size before it collects them. Only an admin's upload calls this, so its pauses are rare.
 */
export function collectGarbage(): void {
  if (!collect) {
    setFlagsFromString('--expose-gc');
    collect = runInNewContext('gc') as () => void;
  }
  collect();
}
