import { act, renderHook } from '@testing-library/react-native';
import { useDelayedFlag } from '../useDelayedFlag';

const DELAY_MS = 1_000;

let flag;
beforeEach(() => {
  jest.useFakeTimers();
  flag = renderHook((isActive) => useDelayedFlag(isActive, DELAY_MS), { initialProps: true });
});
afterEach(() => jest.useRealTimers());

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

test('the flag is set only after the delay', () => {
  advanceTimers(DELAY_MS - 1);
  expect(flag.result.current).toBe(false);

  advanceTimers(1);
  expect(flag.result.current).toBe(true);
});

test('an interruption restarts the delay', () => {
  advanceTimers(DELAY_MS);
  flag.rerender(false);
  flag.rerender(true);

  expect(flag.result.current).toBe(false);
});
