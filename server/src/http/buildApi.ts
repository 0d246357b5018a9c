import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@waypurse/core/limits';
import { sql } from 'drizzle-orm';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { ApiError } from './apiError';
import { registerAccountRoutes } from '../accounts/accountRoutes';
import { authenticateToken, getBearerToken } from '../accounts/sessions';
import { registerSignInRoutes } from '../accounts/signInRoutes';
import type { ServerContext } from '../context';
import { handleError } from './errorHandler';
import { registerOpenApi } from './openApi';
import type { Api } from './types';
import { registerLinkPage } from '../mail/linkPage';
import { registerRateRoutes } from '../rates/routes';
import { registerSharingRoutes } from '../sharing/routes';
import { registerPullRoute, registerPushRoutes } from '../sync/routes';

/** Generous, because a hostel shares one IP address. Quotas per e-mail address stop guessing. */
const SIGN_IN_REQUESTS_PER_MINUTE = 1200;

/** Logs the route pattern and never the URL, which can hold a code or a personal ID. */
async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const isRoutineRead = request.method === 'GET' && reply.statusCode === 200;
  request.log[isRoutineRead ? 'debug' : 'info'](
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    },
    'request completed',
  );
}

/** HTTP clients such as axios declare a content type on a POST without a body, which Fastify would refuse. */
async function ignoreEmptyBody({ raw: { headers } }: FastifyRequest): Promise<void> {
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) delete headers['content-type'];
}

/** Ends keep-alive connections after their last reply, which would otherwise hold up shutdown. */
function closeConnectionsOnShutdown(api: Api): void {
  let isClosing = false;
  api.addHook('preClose', async () => {
    isClosing = true;
  });
  api.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}

export async function buildApi(context: ServerContext): Promise<Api> {
  const api = fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.requestBytes,
    trustProxy: context.settings.TRUST_PROXY,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'no route matches the method and path');
  });
  api.addHook('onRequest', ignoreEmptyBody);
  api.addHook('onResponse', logResponse);
  closeConnectionsOnShutdown(api);

  await api.register(helmet);
  await api.register(cors, { methods: ['GET', 'POST', 'PATCH', 'DELETE'], maxAge: 86_400 });
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await registerOpenApi(api, context.settings.PUBLIC_URL);

  api.get('/health', { schema: { summary: 'Check that the database answers', security: [] } }, async () => {
    await context.database.execute(sql`select 1`);
    return { status: 'ok' };
  });
  registerLinkPage(api);
  registerPullRoute(api, context);

  await api.register(async (signInScope: Api) => {
    await signInScope.register(rateLimit, { max: SIGN_IN_REQUESTS_PER_MINUTE, timeWindow: '1 minute' });
    registerSignInRoutes(signInScope, context);
  });

  await api.register(async (authenticatedScope: Api) => {
    authenticatedScope.decorateRequest('userId', '');
    authenticatedScope.addHook('onRequest', async (request) => {
      request.userId = await authenticateToken(context.database, getBearerToken(request.headers));
    });
    registerAccountRoutes(authenticatedScope, context);
    registerSharingRoutes(authenticatedScope, context);
    registerRateRoutes(authenticatedScope, context);
    registerPushRoutes(authenticatedScope, context);
  });

  return api;
}
