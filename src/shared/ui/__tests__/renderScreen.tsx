import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import {
  createI18nWrapper,
  createLocalizedDevice,
} from '~/shared/i18n/__tests__/createI18nWrapper';
import { ProfileContext } from '~/shared/session';
import { CURRENCY_EXPONENTS } from '~test/support/currencies';
import { RouteErrorBoundary, Text, UiProvider } from '..';

function Layout() {
  return (
    <ProfileContext value={{ currencyExponents: CURRENCY_EXPONENTS }}>
      <UiProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </UiProvider>
    </ProfileContext>
  );
}

/** Renders `Component` at /screen, on top of a screen that says "Home". */
export async function renderScreen(Component) {
  const device = createLocalizedDevice('en');
  const wrapper = await createI18nWrapper(device);
  const routes = getMockContext({
    _layout: Layout,
    index: () => <Text>Home</Text>,
    screen: { default: Component, ErrorBoundary: RouteErrorBoundary },
  });
  // Not renderRouter, which installs fake timers.
  render(<ExpoRoot context={routes} location="/" />, { wrapper });
  await act(async () => router.push('/screen'));
  return { device };
}

/** Fires an event and flushes the promises that it starts, such as Formik's validation. */
export function dispatchEvent(element, eventName, ...eventArguments) {
  return act(async () => void fireEvent(element, eventName, ...eventArguments));
}

export function pressButton(name) {
  return dispatchEvent(screen.getByRole('button', { name }), 'press');
}

export function enterText(label, text) {
  return dispatchEvent(screen.getByLabelText(label), 'changeText', text);
}
