import Bugsnag from '@bugsnag/expo';
import { waitFor } from '@testing-library/react-native';
import { AxiosError, AxiosHeaders } from 'axios';
import { setImmediate } from 'node:timers/promises';
import type { CrashReports } from '~/shared/device';
import { startCrashReports } from '../crashReports';

const API_KEY = '0123456789abcdef0123456789abcdef';
const STAFF_ID = '7d0f6f0e-52f1-4c0b-9d55-0d5f3f1f6a11';
const CUSTOMER_DATA = /Haddad|حداد|1,250\.75|wedding|secret-token|search=/;
const SEARCH_URL = 'https://ledger.example.com/transactions?search=Haddad';
const DESCRIPTION = 'Haddad حداد, 1,250.75 USD for the wedding, Bearer secret-token';

// These tests run the real Bugsnag client, whose requests end in this mock.
const fetch = jest.fn().mockResolvedValue({ ok: true, text: async () => '' });
let crashReports: CrashReports;

async function capturePayload(error: unknown): Promise<string> {
  crashReports.reportError(error);
  await waitFor(() => expect(fetch).toHaveBeenCalledTimes(1));
  return fetch.mock.lastCall[1].body;
}

beforeAll(async () => {
  for (const method of ['debug', 'info', 'log', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation();
  }
  globalThis.fetch = fetch;
  crashReports = startCrashReports(API_KEY);
  // Bugsnag queues reports on disk until NetInfo's first promise has resolved.
  await setImmediate();
});

beforeEach(() => crashReports.setStaffId(STAFF_ID));

afterEach(() => fetch.mockClear());

test('does not start Bugsnag without an API key', () => {
  const start = jest.spyOn(Bugsnag, 'start');

  startCrashReports(undefined).reportError(new Error('crash'));

  expect(start).not.toHaveBeenCalled();
});

test('reports the error class, the stack and the staff id', async () => {
  const [event] = JSON.parse(await capturePayload(new TypeError('crash'))).events;

  expect(event.user).toEqual({ id: STAFF_ID });
  expect(event.exceptions[0].errorClass).toBe('TypeError');
  expect(event.exceptions[0].stacktrace[0].file).toContain('crashReports.test.ts');
});

test('identifies neither the user nor the phone after sign-out', async () => {
  crashReports.setStaffId(null);

  const [event] = JSON.parse(await capturePayload(new Error('crash'))).events;

  expect([event.user.id, event.device.id]).toEqual([undefined, undefined]);
});

test('records no breadcrumbs', async () => {
  console.log(DESCRIPTION);

  const [event] = JSON.parse(await capturePayload(new Error('crash'))).events;

  expect(event.breadcrumbs).toEqual([]);
});

test('sends no customer data after a crash during a customer search', async () => {
  console.log(DESCRIPTION);
  const cause = new AxiosError(`GET ${SEARCH_URL} failed`, 'ERR_BAD_RESPONSE', {
    url: SEARCH_URL,
    headers: new AxiosHeaders({ Authorization: 'Bearer secret-token' }),
  });

  const payload = await capturePayload(new Error(`Cannot render ${DESCRIPTION}`, { cause }));

  expect(payload).toContain('AxiosError');
  expect(payload).not.toMatch(CUSTOMER_DATA);
});

test.each([
  ['a string', DESCRIPTION],
  ['an object', { accountName: DESCRIPTION }],
  ['an error caused by an object', new Error('crash', { cause: { memo: DESCRIPTION } })],
  ['an error whose message resembles a stack', new Error('Memo:\n at 10:30 wedding of Haddad')],
])('sends no customer data if the thrown value is %s', async (_, thrownValue) => {
  expect(await capturePayload(thrownValue)).not.toMatch(CUSTOMER_DATA);
});
