import nodemailer from 'nodemailer';
import { requireVariables } from '../../../src/domain/environment';

// The defaults are minutes long, and a caller is waiting for the result.
const TIMEOUT_OPTIONS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

/** Returns the SMTP transport for the server at `SMTP_URL`, which sends as `MAIL_FROM`. */
export function createMailTransport({ SMTP_URL, MAIL_FROM }) {
  return {
    /** `mail` is `{ to, replyTo?, subject, text, html }`. Rejects unless the server accepts it. */
    async sendMail(mail) {
      requireVariables({ SMTP_URL, MAIL_FROM });
      const transporter = nodemailer.createTransport({ url: SMTP_URL, ...TIMEOUT_OPTIONS });
      await transporter.sendMail({ from: MAIL_FROM, ...mail });
    },
  };
}
