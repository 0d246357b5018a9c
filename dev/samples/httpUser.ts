import { splitIntoChunks } from '@waypurse/core/collections';
import { LIMITS } from '@waypurse/core/limits';
import type { Session, User } from '@waypurse/core/wire/accounts';
import type { Entry, PullResponse, PushResponse, SyncRow } from '@waypurse/core/wire/sync';
import axios, { type AxiosInstance } from 'axios';

/** An account that scripts act as, over HTTP and without a phone. */
export interface HttpUser {
  user: User;
  token: string;
  http: AxiosInstance;
}

export async function authenticate(
  apiUrl: string,
  action: 'signup' | 'login',
  request: object,
): Promise<HttpUser> {
  const { data: session } = await axios.post<Session>(`${apiUrl}/auth/${action}`, request, { proxy: false });
  return {
    ...session,
    http: axios.create({
      baseURL: apiUrl,
      proxy: false,
      headers: { Authorization: `Bearer ${session.token}` },
    }),
  };
}

/** Pushes `entries` and throws unless every one applies. */
export async function pushAll({ http }: HttpUser, entries: Entry[]): Promise<void> {
  for (const batch of splitIntoChunks(entries, LIMITS.entriesPerPush)) {
    const { data } = await http.post<PushResponse>('/sync', { entries: batch });
    const failure = data.results.find((result) => result.status !== 'ok');
    if (failure) throw new Error(`entry ${failure.id} has status ${failure.status}: ${failure.message}`);
  }
}

export async function pullAll(httpUser: HttpUser, since?: string): Promise<SyncRow[]> {
  const { data: page } = await httpUser.http.get<PullResponse>('/sync', { params: { since } });
  return page.has_more ? [...page.rows, ...(await pullAll(httpUser, page.cursor))] : page.rows;
}
