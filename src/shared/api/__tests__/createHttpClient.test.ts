import { inspect } from 'node:util';
import { applyFault } from '~test/fakePhone/faults';
import { registerTransport } from '~test/support/transport';
import { createHttpClient } from '../createHttpClient';

const createClient = (transport) => createHttpClient(registerTransport(transport));

test("the API's error body becomes an ApiError", async () => {
  const body = { code: 'invalid_rate', message: 'rate must be positive', field: 'rate' };
  const client = createClient(async () => ({ status: 422, body: JSON.stringify(body) }));

  await expect(client.get('/rates')).rejects.toMatchObject({ ...body, status: 422 });
});

test.each([
  ['an HTML page with status 200', { status: 200, body: '<html></html>' }],
  ['an empty body with status 200', { status: 200, body: '' }],
  ["a proxy's JSON error", { status: 401, body: '{"error":"login required"}' }],
])('%s is an unexpected response', async (_, reply) => {
  await expect(createClient(async () => reply).get('/me')).rejects.toMatchObject({
    code: 'unexpected_response',
    status: null,
  });
});

test('status 204 needs no body', async () => {
  const client = createClient(async () => ({ status: 204, body: '' }));

  await expect(client.post('/auth/logout')).resolves.toMatchObject({ status: 204 });
});

test.each([
  ['drop_request', 'network'],
  ['timeout', 'timeout'],
])('%s gives the code %s and no part of the request', async (fault, code) => {
  const client = createClient(() => applyFault(fault, async () => undefined));

  const error = await client.get('/transactions?search=Haddad').catch((reason) => reason);

  expect(error.code).toBe(code);
  expect(inspect(error, { depth: null })).not.toContain('Haddad');
});
