import { APP_NAME } from '@marea/core';
import closeWithGrace from 'close-with-grace';
import { mailFolder } from '../mailer';
import { startServer, type Server } from '../server';
import { isLocalOnly, type Settings } from '../settings';

function mailNotice(settings: Settings): string {
  if (settings.SMTP_URL) return 'Mail goes through SMTP_URL.';
  return isLocalOnly(settings)
    ? `Mail is written to ${mailFolder(settings)}`
    : 'SMTP_URL is not set, so sign-in links and address confirmations cannot be sent.';
}

/** Serves until a signal comes, then drains. */
export async function serve(settings: Settings): Promise<Server> {
  const server = await startServer(settings);
  closeWithGrace({ delay: 20_000, logger: false }, async ({ err }) => {
    if (err) server.services.log.fatal({ err }, 'The server stopped on an unexpected error');
    await server.close();
  });

  console.log(`${APP_NAME} is running at ${server.url}/app/`);
  console.log(settings.DATABASE_URL ? 'Data is in PostgreSQL.' : `Data is in ${settings.DATA_DIR}`);
  console.log(mailNotice(settings));
  return server;
}
