/** Fails any test during which an error or a warning is logged. */
import { format } from 'node:util';

const loggedMessages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...args) => void loggedMessages.push(format(...args));
}

afterEach(() => {
  expect(loggedMessages.splice(0)).toEqual([]);
});
