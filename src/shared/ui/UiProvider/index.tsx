import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useThemeColors } from '~/shared/theme';
import { SheetHost } from '../SheetHost';
import { ToastHost } from '../ToastHost';

function useNavigationTheme(): Theme {
  const colors = useThemeColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  return useMemo(
    () => ({
      ...baseTheme,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.foreground,
        border: colors.line,
        notification: colors.danger,
      },
    }),
    [baseTheme, colors]
  );
}

/** Wraps the root navigator. To cover sheets and toasts, the app lock is rendered outside it. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useNavigationTheme();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <KeyboardProvider>
        <ThemeProvider value={theme}>
          <StatusBar style="auto" />
          <SheetHost>{children}</SheetHost>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
