// First, because modules read I18nManager.isRTL when they load.
import './device/restoreLayoutDirection';
import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppRoot } from '~/AppRoot';
import { browserDevice } from './device';
import { getPreviewSettings } from './device/previewSettings';

// react-native-web resolves `start` and `end` styles from the nearest View with a `dir` prop.
const directionProps = { dir: getPreviewSettings().layoutDirection };

function Preview(): ReactElement {
  return (
    <View style={{ flex: 1 }} {...directionProps}>
      <AppRoot device={browserDevice} />
    </View>
  );
}

registerRootComponent(Preview);
