import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/** Short enough for a resend to fail within the app's 15 s request timeout. */
const SMTP_TIMEOUTS_MS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 6000 };

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  for (const [option, timeoutMs] of Object.entries(SMTP_TIMEOUTS_MS)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(timeoutMs));
  }
  const transport = createTransport(url.href, { from });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
