import { fakeApi } from '../fakeApi';
import { resetClock } from './clock';
import { killAllApps } from './services';

export { fakeApi, http, refuseRequest } from '../fakeApi';
export { flushPromises, setWallClock } from './clock';
export { buildAccountDraft, buildTransactionDraft } from './drafts';
export * from './office';
export { createFakePhone, signIn, startServices } from './services';

afterEach(() => {
  killAllApps();
  resetClock();
  fakeApi.resetState();
});
