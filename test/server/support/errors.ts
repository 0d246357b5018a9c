import { expect } from 'vitest';

import type { ApiResponse } from '../../support/apiClient';

/** Asserts an error reply. `cause` must appear in its message. */
export function expectError(response: ApiResponse, status: number, code: string, cause = '') {
  expect({ status: response.status, body: response.body }).toEqual({
    status,
    body: { code, message: expect.stringContaining(cause) },
  });
}
