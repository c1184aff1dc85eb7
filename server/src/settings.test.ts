import { homedir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createMailer } from './mailer';
import { readSettings } from './settings';

const PUBLIC_URL = 'https://marea.example.test';

test('with nothing set, it stays on loopback and keeps data outside the checkout', () => {
  const settings = readSettings({ PORT: '', DATABASE_URL: ' ' });
  expect(settings).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    DATA_DIR: join(homedir(), '.marea'),
  });
  expect(settings.DATABASE_URL ?? settings.SIGNING_SECRET).toBeUndefined();
});

test.each([
  [{ PORT: 'eighty' }, /^PORT must be a whole number/],
  [{ PORT: '70000' }, /^PORT must be a whole number/],
  [{ DATABASE_URL: 'mysql://user:hidden@host/db' }, /^DATABASE_URL must look like (?!.*hidden)/],
  [{ SIGNING_SECRET: 'short' }, /^SIGNING_SECRET must have at least 32/],
  [{ PUBLIC_URL: 'example.test' }, /^PUBLIC_URL must look like/],
  [{ PUBLIC_URL: `${PUBLIC_URL}/marea` }, /^PUBLIC_URL must be an address with no path/],
  [{ TLS_PROXY: 'true' }, /^TLS_PROXY must list/],
  [{ TLS_CERT_FILE: 'cert.pem' }, /both TLS_CERT_FILE and TLS_KEY_FILE/],
  [{ HOST: '0.0.0.0' }, /must be encrypted/],
  [{ HOST: '::' }, /must be encrypted/],
  [{ HOST: '127.example.test' }, /must be encrypted/],
  [{ PUBLIC_URL }, /must be encrypted/],
  [{ TLS_PROXY: '127.0.0.1' }, /Set PUBLIC_URL to the https/],
  [
    { TLS_PROXY: '127.0.0.1', PUBLIC_URL: 'http://marea.example.test' },
    /Set PUBLIC_URL to the https/,
  ],
])('refuses %j', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test.each([
  { HOST: '::1' },
  { HOST: 'localhost', PUBLIC_URL: 'http://localhost:3000/' },
  { HOST: '0.0.0.0', PUBLIC_URL, TLS_PROXY: '10.0.0.0/8, ::1' },
  { HOST: '0.0.0.0', PUBLIC_URL, TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' },
])('accepts %j', env => {
  expect(readSettings(env).HOST).toBe(env.HOST);
});

test('a server that others can reach never writes mail to its folder', async () => {
  const mailer = createMailer(readSettings({ PUBLIC_URL, TLS_PROXY: '127.0.0.1' }));
  await expect(mailer.send({ to: 'a@example.test', subject: '', text: '' })).rejects.toMatchObject({
    code: 'SMTP_URL_NOT_SET',
  });
});
