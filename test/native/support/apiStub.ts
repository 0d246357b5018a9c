import type { Session } from '@waypurse/core/wire/accounts';
import axios from 'axios';

export const SESSION: Session = {
  token: 'token',
  user: {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'ana@example.com',
    email_verified: true,
    display_name: 'Ana',
    home_currency: 'EUR',
    share_id: '01ABCDEFGH',
    created_at: '2026-01-01T00:00:00.000Z',
  },
};

const REPLIES_BY_PATH: Record<string, object> = {
  '/auth/login': SESSION,
  '/auth/magic-link': { request_id: 'request' },
  '/rates': {
    date: '2026-02-11',
    base: 'EUR',
    rates: { GBP: 0.8699 },
    providers: { GBP: 'ecb' },
    final: true,
  },
};

/** Answers sign-in and rate requests of clients created after this call. Every other request fails as unreachable. */
export function stubApi(): void {
  axios.defaults.adapter = async (config) => {
    const data = REPLIES_BY_PATH[config.url ?? ''];
    if (!data) throw new Error(`no reply is stubbed for ${config.url}`);
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };
}
