import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import axios from 'axios';
import { expect, it, onTestFinished, vi } from 'vitest';

import { ApiClient, emptyReplySchema } from '../../../app/src/services/api/apiClient';
import { createReplyAdapter } from '../../support/testPhoneHttp';

async function startSilentServer() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

it('times out after 15 s', async () => {
  const { server, url } = await startSilentServer();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  // The fetch adapter times out through `setTimeout`, which can be faked. Node's adapter uses a socket timer.
  const api = new ApiClient(axios.create({ baseURL: url, adapter: 'fetch' }));
  const onFailure = vi.fn();
  const request = api.get('/sync', emptyReplySchema).catch(onFailure);
  await once(server, 'request');

  await vi.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  await request;

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
});

it.each([
  {
    status: 404,
    body: { code: 'traveller_not_found', message: 'unknown ID' },
    expectedCode: 'traveller_not_found',
  },
  { status: 409, body: { code: 'added_later', message: 'unknown code' }, expectedCode: 'unexpected_reply' },
  { status: 502, body: '<html>Bad Gateway</html>', expectedCode: 'unexpected_reply' },
  { status: 200, body: '<html>Hotel Wi-Fi</html>', expectedCode: 'unexpected_reply' },
])('reports a $status reply as $expectedCode', async ({ status, body, expectedCode }) => {
  const api = new ApiClient(axios.create({ adapter: createReplyAdapter(status, body) }));

  await expect(api.get('/account', emptyReplySchema)).rejects.toMatchObject({ code: expectedCode });
});
