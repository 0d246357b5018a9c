import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountProvider } from './components/account/AccountProvider';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { Column } from './components/ui/Layout';
import { ToastHost } from './components/ui/toast';
import { i18next } from './i18n/i18n';
import { SignedInNavigator, SignedOutNavigator } from './navigation/Navigators';
import type { Platform } from './platform/platform';
import { PlatformContext, usePlatform } from './platform/PlatformContext';
import {
  type AppStores,
  AppStoresContext,
  createAppStores,
  useSession,
  useSettings,
} from './stores/appStores';
import { FONT_ASSETS } from './theme/fonts';
import { DARK_THEME, LIGHT_THEME } from './theme/tokens';
import { ThemeContext } from './theme/useTheme';

function ThemedApp(): ReactElement {
  const platform = usePlatform();
  const session = useSession((state) => state.session);
  const receiveLink = useSession((state) => state.receiveLink);
  const appearance = useSettings((settings) => settings.appearance);
  const systemScheme = useColorScheme();
  const theme = (appearance === 'system' ? systemScheme : appearance) === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => platform.subscribeToLinks(receiveLink), [platform, receiveLink]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <Column fill style={{ backgroundColor: theme.colors.page }}>
        <ErrorBoundary>
          {session ? (
            <AccountProvider key={session.token} session={session}>
              <SignedInNavigator />
            </AccountProvider>
          ) : (
            <SignedOutNavigator />
          )}
        </ErrorBoundary>
        <ToastHost />
      </Column>
    </ThemeContext>
  );
}

/** Loads the fonts, the session and the settings behind the splash screen. */
function AppLoader(): ReactElement | null {
  const platform = usePlatform();
  const { showBoundary } = useErrorBoundary();
  const [stores, setStores] = useState<AppStores | null>(null);

  useEffect(() => {
    Promise.all([createAppStores(platform), loadFonts({ ...FONT_ASSETS, ...Ionicons.font })])
      .then(([loadedStores]) => setStores(loadedStores), showBoundary)
      .finally(SplashScreen.hide);
  }, [platform, showBoundary]);

  return stores ? (
    <AppStoresContext value={stores}>
      <ThemedApp />
    </AppStoresContext>
  ) : null;
}

export function App({ platform }: { platform: Platform }): ReactElement {
  return (
    <PlatformContext value={platform}>
      <I18nextProvider i18n={i18next}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ErrorBoundary>
                <AppLoader />
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </PlatformContext>
  );
}
