import { createSmtpMailer } from './mail/mailer';
import { createBankFeeds } from './rates/bankFeeds';
import { parseSettings } from './settings';
import { startServer } from './startServer';

try {
  const settings = parseSettings(process.env);
  const server = await startServer({
    settings,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    feeds: createBankFeeds(settings.ECB_URL, settings.BDI_URL),
  });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void server.close());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
