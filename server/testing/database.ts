import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import manifest from '../package.json';

/** A PostgreSQL user that may create roles and databases. Without it, tests run on PGlite. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

export async function runAsAdministrator(...statements: string[]) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database whose owner has no other right, as a careful operator would set it up. */
export async function createPostgresDatabase() {
  const name = `marea_test_${randomUUID().replaceAll('-', '')}`;
  const password = randomUUID();
  await runAsAdministrator(
    `create role ${name} login password '${password}'`,
    `create database ${name} owner ${name}`,
  );
  const url = Object.assign(new URL(TEST_DATABASE_URL!), {
    username: name,
    password,
    pathname: name,
  });
  return {
    name,
    url: url.href,
    drop: () => runAsAdministrator(`drop database ${name} with (force)`, `drop role ${name}`),
  };
}

/** Creating a cluster takes seconds, so an empty one is kept between runs. */
export async function startMemoryPglite() {
  const key = createHash('sha256').update(
    `${manifest.dependencies['@electric-sql/pglite']} ${process.getuid?.()}`,
  );
  const template = join(tmpdir(), `marea-empty-cluster-${key.digest('hex').slice(0, 12)}.tar`);
  if (existsSync(template))
    return PGlite.create({ loadDataDir: new Blob([readFileSync(template)]) });

  const pglite = await PGlite.create();
  const draft = `${template}.${randomUUID()}`;
  writeFileSync(draft, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
  renameSync(draft, template);
  return pglite;
}
