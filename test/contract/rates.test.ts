import { createOffice } from '~test/support';

const USD_EUR = { base: 'USD', quote: 'EUR', buyRate: '0.89', sellRate: '0.91' };

test('a snapshot keeps its quotes as typed', async () => {
  const { api } = await createOffice();
  const snapshot = { base: 'USD', quotes: { EUR: '1.10' }, quoteDirections: { EUR: 'divide' } };
  await api.put('/rates', snapshot);

  expect((await api.get('/rates')).data).toEqual({ ...snapshot, fetchedAt: expect.any(String) });
});

test('saving an unchanged pair rate keeps its updatedAt', async () => {
  const { api } = await createOffice();
  const { data: saved } = await api.put('/pair-rates', { items: [USD_EUR] });
  await api.put('/pair-rates', { items: [USD_EUR] });

  expect((await api.get('/pair-rates')).data).toEqual(saved);
});

test('a buy rate above the sell rate is refused', async () => {
  const { api } = await createOffice();

  await expect(
    api.put('/pair-rates', { items: [{ ...USD_EUR, buyRate: '0.92' }] })
  ).rejects.toMatchObject({ status: 422, code: 'invalid_rate' });
});
