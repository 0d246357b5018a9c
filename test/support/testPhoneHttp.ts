import type { Entry } from '@waypurse/core/wire/sync';
import axios, { type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export type HttpRequest = InternalAxiosRequestConfig;

export const sendOverHttp: AxiosAdapter = axios.getAdapter('http');

/** Creates an adapter that answers every request itself. */
export function createReplyAdapter(status: number, data: unknown): AxiosAdapter {
  return async (config) => ({ status, data, config, statusText: '', headers: {} });
}

export const replyWithPortalPage = createReplyAdapter(200, '<html><h1>Welcome to Hotel Wi-Fi</h1></html>');

export const replyWithServerError = createReplyAdapter(500, {
  code: 'internal_error',
  message: 'injected failure',
});

export async function dropRequest(): Promise<AxiosResponse> {
  throw new Error('Network Error');
}

export async function dropReply(request: HttpRequest): Promise<AxiosResponse> {
  await sendOverHttp(request);
  return dropRequest();
}

export function isPush({ method, url }: HttpRequest): boolean {
  return method === 'post' && url === '/sync';
}

export function isPull({ method, url }: HttpRequest): boolean {
  return method === 'get' && url === '/sync';
}

export function parseEntries(push: HttpRequest): Entry[] {
  return JSON.parse(push.data).entries;
}
