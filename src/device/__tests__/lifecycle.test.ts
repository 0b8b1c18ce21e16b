import { lifecycle } from '../lifecycle';
import { emitAppState } from './emitAppState';

test('forwards only the states that the app handles', () => {
  const listener = jest.fn();
  lifecycle.subscribeToStatus(listener);

  (['inactive', 'background', 'unknown', 'extension', 'active'] as const).forEach(emitAppState);

  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});
