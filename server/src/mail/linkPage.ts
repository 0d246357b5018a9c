import { buildCodeLink, CODE_PURPOSES } from '@waypurse/core/sharing/links';
import { codeSchema } from '@waypurse/core/wire/accounts';
import { z } from 'zod';

import { renderCodeHtml } from './codeMail';
import type { Api } from '../http/types';

/** Serves the target of a mailed link. It touches no data, because mail scanners fetch links. */
export function registerLinkPage(api: Api): void {
  const params = z.object({ purpose: z.enum(CODE_PURPOSES), code: codeSchema });
  api.get(
    '/open/:purpose/:code',
    { schema: { summary: 'Hand a mailed code to the app', security: [], params } },
    async (request, reply) => {
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
      return renderCodeHtml(request.params, buildCodeLink(request.params));
    },
  );
}
