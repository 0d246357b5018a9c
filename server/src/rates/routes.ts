import { MAX_FALLBACK_DAYS, ratesQuerySchema, rateTableSchema } from '@waypurse/core/wire/rates';

import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import type { Api } from '../http/types';

export function registerRateRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/rates',
    {
      schema: {
        summary: 'Read the reference rates for a day',
        querystring: ratesQuerySchema,
        response: { 200: rateTableSchema },
      },
    },
    async ({ query: { date } }) => {
      const selection = await context.rates.getTable(date);
      if (selection.status === 'not_found') {
        throw new ApiError(
          404,
          'rates_not_found',
          `no rates were published on ${date} or in the ${MAX_FALLBACK_DAYS} days before`,
        );
      }
      if (selection.status === 'unavailable') {
        throw new ApiError(
          503,
          'rates_unavailable',
          `the rates of ${selection.unknownDay} could not be fetched`,
        );
      }
      return selection.table;
    },
  );
}
