import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRoot } from '~/AppRoot';
import { createPhoneDevice } from '~/device';

const device = createPhoneDevice();

function App(): ReactElement {
  return <AppRoot device={device} />;
}

registerRootComponent(App);
