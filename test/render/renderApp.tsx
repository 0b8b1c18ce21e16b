import { act, cleanup, configure } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { MemberServicesProvider, ServicesProvider } from '~/services';
import { UiProvider } from '~/shared/ui';
import { restoreTimers } from '../support/clock';
import { type RunningServices, type StartOptions, startServices } from '../support/services';

type Routes = Parameters<typeof renderRouter>[0];

interface RenderOptions extends StartOptions {
  url?: string;
}

export interface RenderedApp extends RunningServices {
  getPathname(): string;
  /** Kills the app and launches it again on the same phone. */
  restartApp(url?: string): Promise<RenderedApp>;
}

const APP_DIRECTORY = 'src/app';

configure({ asyncUtilTimeout: 10_000 });

// Loaded here, so that compiling the screens does not count toward the first test's timeout.
const appRoutes = getMockContext(APP_DIRECTORY);
appRoutes.keys().forEach((key) => appRoutes(key));

async function renderRoutes(routes: Routes, options: RenderOptions): Promise<RenderedApp> {
  // The real services update their stores at any time, which React would report as a missing act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  cleanup();
  const running = await startServices(options);
  const mountStore = createStore(() => false);

  function Wrapper({ children }: PropsWithChildren): ReactNode {
    if (!useStore(mountStore)) return null;
    return <ServicesProvider services={running.services}>{children}</ServicesProvider>;
  }

  // renderRouter installs fake timers, so the app mounts only after they are removed.
  const { getPathname } = renderRouter(routes, { initialUrl: options.url, wrapper: Wrapper });
  restoreTimers();
  await act(async () => mountStore.setState(true));

  const restartApp = (url?: string): Promise<RenderedApp> =>
    renderRoutes(routes, { phone: running.phone, url });
  return { ...running, getPathname, restartApp };
}

/** Launches the real routes and services. A test shows one app at a time. */
export function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  return renderRoutes(APP_DIRECTORY, options);
}

/** Renders `element` as the only route, under the providers that a member's screen has. */
export function renderComponent(
  element: ReactElement,
  options: StartOptions = {}
): Promise<RenderedApp> {
  function Route(): ReactElement {
    const content = <UiProvider>{element}</UiProvider>;
    return options.member ? <MemberServicesProvider>{content}</MemberServicesProvider> : content;
  }
  return renderRoutes({ index: Route }, options);
}
