import { APP_NAME, MAGIC_LINK_MINUTES } from '@marea/core';
import { sql } from 'drizzle-orm';
import { ApiError } from '../errors';
import type { Services } from '../subject';
import { CONFIRMATIONS_TO_ADDRESS, countAttempt, LINKS_TO_ADDRESS, type Limit } from './attempts';
import { PHONE_PAGE_PATH } from './phonePage';
import { hashToken, randomToken } from './secrets';
import { emailLinks } from './tables';

interface LinkKind {
  limit: Limit;
  minutes: number;
  subject: string;
  opening: string;
}

// Others may see her inbox, so no mail says what the app is for.
const SIGN_IN: LinkKind = {
  limit: LINKS_TO_ADDRESS,
  minutes: MAGIC_LINK_MINUTES,
  subject: `Sign in to ${APP_NAME}`,
  opening: `Here is your sign-in link. It works once, for ${MAGIC_LINK_MINUTES} minutes.`,
};

// It can last longer because it opens nothing without the password or a signed-in device.
const CONFIRMATION: LinkKind = {
  limit: CONFIRMATIONS_TO_ADDRESS,
  minutes: 24 * 60,
  subject: `Confirm your address for ${APP_NAME}`,
  opening: 'Open this link to confirm your email address. It works once, for 24 hours.',
};

async function mailLink(
  services: Services,
  kind: LinkKind,
  email: string,
  accountId?: string,
): Promise<void> {
  await countAttempt(services, kind.limit, email);
  const token = randomToken();
  await services.database.asServer.insert(emailLinks).values({
    token_hash: hashToken(token),
    email,
    account_id: accountId,
    expires_at: sql`now() + make_interval(mins => ${kind.minutes})`,
  });

  // After the #, the token reaches no server's log, and a mail scanner's GET cannot use it.
  const text = [
    kind.opening,
    `In a browser:\n${services.publicUrl()}/app/link#token=${token}`,
    `In the ${APP_NAME} app on your phone:\n${services.publicUrl()}${PHONE_PAGE_PATH}#token=${token}`,
    'If you did not ask for this, you can ignore it.\n',
  ].join('\n\n');
  await services.mailer.send({ to: email, subject: kind.subject, text }).catch(err => {
    services.log.error({ err }, 'A mail could not be sent');
    throw new ApiError(
      503,
      'mail_unavailable',
      'The server could not send the email. Check the address, or try again later.',
    );
  });
}

export const mailSignInLink = (services: Services, email: string): Promise<void> =>
  mailLink(services, SIGN_IN, email);

export const mailConfirmation = (
  services: Services,
  accountId: string,
  email: string,
): Promise<void> => mailLink(services, CONFIRMATION, email, accountId);

/** After a change that is already saved, and stands without the mail: she can ask for it again. */
export async function tryMailConfirmation(
  ...args: Parameters<typeof mailConfirmation>
): Promise<void> {
  await mailConfirmation(...args).catch(err =>
    args[0].log.warn({ err }, 'A confirmation was not sent'),
  );
}
