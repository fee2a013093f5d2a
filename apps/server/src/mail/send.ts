import type { Services } from '../services';
import { isLoopback } from '../settings';
import type { Letter } from './letters';

const TIMEOUT_MS = 8000;

/** Answers whether the operator's SMTP server took the letter. It never throws. */
export async function sendMail(
  { settings: { mail }, log }: Pick<Services, 'settings' | 'log'>,
  to: string,
  letter: Letter,
): Promise<boolean> {
  if (!mail) return false;
  try {
    // Loaded on first use, to keep it out of the memory of the threads that never send mail.
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      url: mail.smtpUrl,
      // Every letter holds a secret link, so it never crosses a network in the clear.
      requireTLS: !isLoopback(new URL(mail.smtpUrl).hostname),
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
    await transport.sendMail({ from: mail.from, to, ...letter });
    return true;
  } catch (err) {
    log.error({ err }, 'mail not sent');
    return false;
  }
}
