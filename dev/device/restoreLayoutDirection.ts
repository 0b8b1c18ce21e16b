import { I18nManager } from 'react-native';
import { getPreviewSettings } from './previewSettings';

const { layoutDirection } = getPreviewSettings();
const isRTL = layoutDirection === 'rtl';

document.documentElement.dir = layoutDirection;

// react-native-web's I18nManager is a stub that always reports left-to-right.
Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
