import type { CodeLink, CodePurpose } from '@waypurse/core/sharing/links';
import { escape } from 'html-escaper';

import type { Mail } from './mailer';

const TEXTS: Record<CodePurpose, { title: string; action: string }> = {
  verify: { title: 'Verify your e-mail', action: 'Verify in Waypurse' },
  'magic-link': { title: 'Your sign-in link', action: 'Sign in to Waypurse' },
  reset: { title: 'Reset your password', action: 'Choose a new password' },
};
const LINK_HINT = 'Open the link on the phone that asked for it.';
const CODE_HINT = 'Or type this code in the app:';
const FOOTER = 'The code works once, for 15 minutes. If you didn’t ask for it, you can ignore this message.';

/** Renders the branded card of a code. Styles are inline because mail clients drop style sheets. */
export function renderCodeHtml({ purpose, code }: CodeLink, url: string, introduction = LINK_HINT): string {
  const { title, action } = TEXTS[purpose];
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title></head>
<body style="margin:0;padding:32px 16px;background:#FAFAF8;color:#1A1A2E;font:16px/1.5 'DM Sans',-apple-system,'Segoe UI',Roboto,sans-serif">
  <div style="max-width:400px;margin:auto;padding:32px 24px;background:#FFFFFF;border:1px solid #E4E4E0;border-radius:24px">
    <p style="margin:0;color:#CC4A28;font-size:20px;font-weight:700">Waypurse</p>
    <h1 style="margin:16px 0 8px;font-size:24px">${title}</h1>
    <p style="margin:0 0 24px">${escape(introduction)}</p>
    <a href="${escape(url)}" style="display:block;padding:14px;background:#CC4A28;border-radius:16px;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">${action}</a>
    <p style="margin:24px 0 8px">${CODE_HINT}</p>
    <p style="margin:0;padding:12px;background:#F1F1EE;border-radius:12px;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${escape(code)}</p>
    <p style="margin:24px 0 0;color:#52524F;font-size:14px">${FOOTER}</p>
  </div>
</body>
</html>`;
}

export function buildCodeMail(
  recipient: { email: string; displayName: string },
  link: CodeLink,
  publicUrl: string,
): Mail {
  const url = `${publicUrl}/open/${link.purpose}/${link.code}`;
  const { title, action } = TEXTS[link.purpose];
  const introduction = `Hello ${recipient.displayName}. ${LINK_HINT}`;
  return {
    to: recipient.email,
    subject: `${title} · Waypurse`,
    text: [introduction, `${action}: ${url}`, `${CODE_HINT} ${link.code}`, FOOTER].join('\n\n'),
    html: renderCodeHtml(link, url, introduction),
  };
}
