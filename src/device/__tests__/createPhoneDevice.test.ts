import NetInfo from '@react-native-community/netinfo';
import { createPhoneDevice } from '..';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '1.2.3', extra: { apiUrl: 'https://ledger.example.com' } } },
}));
jest.mock('expo-device', () => ({ modelName: 'Pixel 8' }));

test('takes the API address and the version from the app config', () => {
  expect(createPhoneDevice().appInfo).toEqual({
    apiUrl: 'https://ledger.example.com',
    version: '1.2.3',
    deviceName: 'Pixel 8',
  });
});

test("turns off NetInfo's polling of a third-party URL", () => {
  createPhoneDevice();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
