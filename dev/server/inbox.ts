import getPort from 'get-port';
import { MailDev } from 'maildev';

export interface Inbox {
  smtpUrl: string;
  webUrl: string;
  close(): Promise<void>;
}

const LOOPBACK = '127.0.0.1';

/** Starts a local SMTP server whose mail is read on a web page. */
export async function startInbox(preferredWebPort?: number): Promise<Inbox> {
  const smtpPort = await getPort();
  const webPort = await getPort({ port: preferredWebPort });
  const mailDev = new MailDev({ smtp: smtpPort, web: webPort, ip: LOOPBACK, webIp: LOOPBACK, silent: true });
  await mailDev.start();
  return {
    smtpUrl: `smtp://${LOOPBACK}:${smtpPort}?ignoreTLS=true`,
    webUrl: `http://${LOOPBACK}:${webPort}`,
    close: () => mailDev.stop(),
  };
}
