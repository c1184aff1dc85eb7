import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { addDays } from '@marea/core';
import { expect, onTestFinished, test } from 'vitest';
import { runCli } from '../../server/testing/process';

const KILLS = Number(process.env.KILLS ?? 2);
const WRITERS = 4;
const BATCH = 3;
const credentials = { email: 'member@example.test', password: 'a sample passphrase 7' };

test(`${KILLS} kills during writes lose no acknowledged write and split no batch`, async () => {
  const folder = mkdtempSync(join(tmpdir(), 'marea-kills-'));
  const env = { DATA_DIR: folder, REQUESTS_PER_MINUTE: '1000000' };
  let server: ReturnType<typeof runCli>;
  let [url, token, batches, cursor] = ['', '', 0, ''];
  onTestFinished(async () => {
    await server.stop('SIGKILL');
    rmSync(folder, { recursive: true, force: true });
  });

  async function call(method: string, path: string, body?: unknown) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const reply = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
    expect(reply.status).toBeLessThan(300);
    return reply.json();
  }

  async function start(signIn: string) {
    server = runCli(env);
    url = await server.url();
    token = (await call('POST', signIn, credentials)).access_token;
  }

  const acknowledged: string[] = [];
  async function writeUntilKilled(onAcknowledged: () => void) {
    for (;;) {
      const batch = batches++;
      const items = Array.from({ length: BATCH }, (_, i) => ({
        date: addDays('1900-01-01', batch * BATCH + i),
        note: `batch ${batch}`,
        edited_at: new Date().toISOString(),
      }));
      try {
        expect(await call('PUT', '/day-logs', { items })).toEqual({ rejected: [] });
      } catch (error) {
        if (error instanceof TypeError) return; // How fetch reports a lost connection.
        throw error;
      }
      acknowledged.push(`batch ${batch}`);
      onAcknowledged();
    }
  }

  async function expectAllKept() {
    // A cursor from before the kill must still be known.
    await call('GET', `/day-logs?cursor=${cursor}`);
    const counts = new Map<string, number>();
    let page = { items: [], cursor: '', more: true };
    while (page.more) {
      page = await call('GET', `/day-logs?cursor=${page.cursor}`);
      for (const { note } of page.items) counts.set(note, (counts.get(note) ?? 0) + 1);
    }
    cursor = page.cursor;
    expect(acknowledged.filter(note => !counts.has(note))).toEqual([]);
    expect([...counts].filter(([, count]) => count !== BATCH)).toEqual([]);
  }

  await start('/auth/signup');
  for (let kill = 0; kill < KILLS; kill++) {
    let writers: Promise<unknown>;
    await new Promise<void>((writing, failed) => {
      writers = Promise.all(Array.from({ length: WRITERS }, () => writeUntilKilled(writing)));
      writers.catch(failed);
    });
    await setTimeout(20 + ((kill * 37) % 180));
    await Promise.all([server.stop('SIGKILL'), writers]);
    await start('/auth/login');
    await expectAllKept();
  }
  console.log(`${acknowledged.length} acknowledged batches survived ${KILLS} kills.`);
});
