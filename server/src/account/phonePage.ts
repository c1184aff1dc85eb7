import { APP_NAME, PHONE_LINK } from '@marea/core';
import type { Routes } from '../subject';

export const PHONE_PAGE_PATH = '/open';

const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Open ${APP_NAME}</title>
<link rel="icon" href="data:,">
<style>
  :root { --page: #faf7f9; --text: #241b20; --brand: #a64368; }
  @media (prefers-color-scheme: dark) { :root { --page: #141114; --text: #ede6ea; --brand: #e5a3be; } }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
  main { max-width: 22rem; margin: 22vh auto 0; padding: 1rem; text-align: center; }
  a { display: block; padding: 0.75rem; margin-top: 0.75rem; border-radius: 10px; color: var(--brand); font-weight: 600; }
  a:active { opacity: 0.7; }
  #phone { margin-top: 1.5rem; background: var(--brand); color: var(--page); text-decoration: none; }
</style>
<main>
  <h1>${APP_NAME}</h1>
  <p>This link works once, so choose where to use it.</p>
  <a id="phone">Open the app</a>
  <a id="browser">Continue in this browser</a>
</main>
<script src="${PHONE_PAGE_PATH}.js"></script>
</html>`;

const script = `
const token = encodeURIComponent(new URLSearchParams(location.hash.slice(1)).get('token') || '');
document.getElementById('phone').href = '${PHONE_LINK}?token=' + token;
document.getElementById('browser').href = '/app/link#token=' + token;
`;

/** Mail clients only make web addresses tappable, so this page hands the link on to the phone app. */
export const phonePageRoutes: Routes = async app => {
  const options = { config: { access: 'public' }, schema: { hide: true } } as const;
  app.get(PHONE_PAGE_PATH, options, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(page),
  );
  app.get(`${PHONE_PAGE_PATH}.js`, options, (_request, reply) =>
    reply.type('text/javascript').send(script),
  );
};
