import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import type { Localization } from '~/shared/device';
import { keyValueStorage } from './keyValueStorage';

const REQUESTED_DIRECTION_KEY = 'requested-layout-direction';

export const localization: Localization = {
  getLanguageCodes: () =>
    getLocales()
      .flatMap(({ languageCode }) => languageCode ?? [])
      // Android before version 15 reports Hebrew by its withdrawn code.
      .map((code) => (code === 'iw' ? 'he' : code)),

  getTimeZone: () => getCalendars()[0].timeZone,
  getCurrencyCode: () => getLocales()[0].currencyCode,

  async applyLayoutDirection(direction) {
    const isRtl = direction === 'rtl';
    // Set even if the direction matches, so that a change of system language cannot flip it.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL === isRtl) return keyValueStorage.removeItem(REQUESTED_DIRECTION_KEY);

    // If the last reload did not apply this direction, another would loop. The next launch will.
    if ((await keyValueStorage.getItem(REQUESTED_DIRECTION_KEY)) === direction) return;
    await keyValueStorage.setItem(REQUESTED_DIRECTION_KEY, direction);
    await reloadAppAsync('The layout direction changed');
  },
};
