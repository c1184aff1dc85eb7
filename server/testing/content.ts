import { randomBytes } from 'node:crypto';
import type { Person, TestServer } from './server';

export const SAMPLE_TEXT = {
  title: 'Sample article',
  category: 'general',
  body_markdown: 'Sample text.',
};

export async function writeArticle(
  admin: Person,
  { published = true, ...text }: Record<string, unknown> = {},
) {
  const draft = (await admin.post('/articles', { ...SAMPLE_TEXT, ...text })).body;
  return published ? (await admin.patch(`/articles/${draft.id}`, { published })).body : draft;
}

const startingWith = (hex: string, size: number) => {
  const head = Buffer.from(hex, 'hex');
  return Buffer.concat([head, randomBytes(size - head.length)]);
};

/** Random bytes behind the format's real opening. */
export const mp4Of = (size = 2_000) =>
  startingWith('000000186674797069736f6d0000020069736f6d61766331', size);
export const jpegOf = (size = 500) => startingWith('ffd8ffe000104a46494600', size);

/** A multipart body. A part that is undefined is left out. */
export async function reelForm(parts: Record<string, string | Buffer | undefined> = {}) {
  const form = new FormData();
  const all = {
    title: 'Sample reel',
    category: 'Stress',
    poster: jpegOf(),
    video: mp4Of(),
    ...parts,
  };
  for (const [name, value] of Object.entries(all))
    if (typeof value === 'string') form.append(name, value);
    else if (value) form.append(name, new Blob([value], { type: 'video/mp4' }), 'clip.mp4');
  const encoded = new Response(form);
  return {
    headers: { 'content-type': encoded.headers.get('content-type')! },
    body: Buffer.from(await encoded.arrayBuffer()),
  };
}

/** Uploads over a real socket. */
export async function uploadReel(server: TestServer, admin: Person, parts = {}) {
  const { headers, body } = await reelForm(parts);
  const reply = await fetch(`${server.url}/reels`, {
    method: 'POST',
    headers: { ...headers, authorization: `Bearer ${admin.access_token}` },
    body,
  });
  return { status: reply.status, body: await reply.json() };
}
