import { flushPromises } from '~test/support/clock';
import { createMutex } from '../createMutex';

test('a task starts only after the previous one has ended', async () => {
  const runExclusive = createMutex();
  const events = [];

  void runExclusive(() => flushPromises().then(() => events.push('first ended')));
  await runExclusive(async () => events.push('second started'));

  expect(events).toEqual(['first ended', 'second started']);
});

test('a rejected task releases the lock', async () => {
  const runExclusive = createMutex();

  await expect(runExclusive(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');
  await expect(runExclusive(async () => 'next')).resolves.toBe('next');
});
