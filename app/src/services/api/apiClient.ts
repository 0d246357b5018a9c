import { API_ERROR_CODES } from '@waypurse/core/wire/errorCodes';
import { errorSchema } from '@waypurse/core/wire/primitives';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { z } from 'zod';

import { RequestError } from './requestError';

export const REQUEST_TIMEOUT_MS = 15_000;

export const emptyReplySchema = z.object({});

interface Credentials {
  token: string;
  /** Called when the server refuses the token. */
  onUnauthorized(): void;
}

function toRequestError({ status, data }: AxiosResponse): RequestError {
  const reply = errorSchema.safeParse(data).data;
  const code = API_ERROR_CODES.find((candidate) => candidate === reply?.code);
  return new RequestError(
    code ?? 'unexpected_reply',
    reply?.message ?? `HTTP ${status} reply does not match the API schema`,
  );
}

/** Sends requests and validates replies. Every failure is a `RequestError`. */
export class ApiClient {
  constructor(
    private readonly http: AxiosInstance,
    private readonly credentials?: Credentials,
    private readonly signal?: AbortSignal,
  ) {}

  get<Reply>(url: string, replySchema: z.ZodType<Reply>, params?: object): Promise<Reply> {
    return this.send({ method: 'GET', url, params }, replySchema);
  }

  post<Reply>(url: string, replySchema: z.ZodType<Reply>, data: object = {}): Promise<Reply> {
    return this.send({ method: 'POST', url, data }, replySchema);
  }

  patch<Reply>(url: string, replySchema: z.ZodType<Reply>, data: object): Promise<Reply> {
    return this.send({ method: 'PATCH', url, data }, replySchema);
  }

  async delete(url: string): Promise<void> {
    await this.send({ method: 'DELETE', url }, emptyReplySchema);
  }

  private async send<Reply>(config: AxiosRequestConfig, replySchema: z.ZodType<Reply>): Promise<Reply> {
    const { credentials, signal } = this;
    const headers = credentials && { Authorization: `Bearer ${credentials.token}` };
    const response = await this.http
      .request({ ...config, headers, signal, timeout: REQUEST_TIMEOUT_MS, validateStatus: null })
      .catch((error: Error) => {
        throw new RequestError('unreachable', error.message);
      });

    const reply = response.status === 200 ? replySchema.safeParse(response.data) : undefined;
    if (reply?.success) return reply.data;

    const error = toRequestError(response);
    if (error.code === 'unauthorized') credentials?.onUnauthorized();
    throw error;
  }
}
