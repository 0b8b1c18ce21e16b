import { createPublicApi, fakeApi, http, refuseRequest } from '~test/support';

test('an unhandled request fails the test even if the app catches its error', async () => {
  await expect(createPublicApi().get('/reports')).rejects.toMatchObject({ code: 'network' });

  expect(fakeApi.resetState).toThrow('The fake API has no handler for GET /reports');
});

test('an added handler takes precedence until the reset', async () => {
  fakeApi.addHandlers(http.get('/health', () => refuseRequest('unavailable')));
  await expect(createPublicApi().get('/health')).rejects.toMatchObject({ status: 503 });

  fakeApi.resetState();
  await expect(createPublicApi().get('/health')).resolves.toMatchObject({ status: 200 });
});
