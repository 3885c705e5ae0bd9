import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState, Linking, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from './components/ErrorBoundary';
import { NativeViewsContext, type NativeViews } from './components/nativeViews';
import { ToastHost } from './components/toast';
import { RootNavigator } from './navigation/RootNavigator';
import type { LinkSource } from './navigation/tripLinks';
import { DatabaseErrorScreen } from './screens/database-error/DatabaseErrorScreen';
import type { Stores } from './stores/createStores';
import { StoresContext } from './stores/hooks';
import { FONT_SOURCES } from './theme/fonts';
import { DARK_PALETTE, LIGHT_PALETTE } from './theme/palettes';
import { ThemeContext } from './theme/useTheme';

interface AppProps {
  stores: Stores;
  views: NativeViews;
  links?: LinkSource;
  /** Drawn over the screens, inside the providers. */
  children?: ReactNode;
}

function useLifecycle({ lifecycle }: Stores): void {
  useEffect(() => {
    const stopMonitoring = lifecycle.startMonitoring();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void lifecycle.handleForeground();
    });
    void lifecycle.loadAndRefresh();
    return () => {
      subscription.remove();
      stopMonitoring();
    };
  }, [lifecycle]);
}

export function App({ stores, views, links = Linking, children }: AppProps): ReactElement | null {
  useLifecycle(stores);
  const [hasFonts, fontError] = useFonts(FONT_SOURCES);
  const loadState = useStore(stores.trips, (state) => state.loadState);
  const appearance = useStore(stores.settings, (state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  const palette =
    (appearance === 'system' ? systemScheme : appearance) === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

  const isReady = (hasFonts || fontError !== null) && loadState !== 'loading';
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
      <SafeAreaProvider>
        <StoresContext value={stores}>
          <NativeViewsContext value={views}>
            <ThemeContext value={palette}>
              <StatusBar style={palette.isDark ? 'light' : 'dark'} />
              <ErrorBoundary>
                {loadState === 'ready' ? (
                  <RootNavigator links={links} />
                ) : (
                  <DatabaseErrorScreen loadState={loadState} />
                )}
                {children}
              </ErrorBoundary>
              <ToastHost />
            </ThemeContext>
          </NativeViewsContext>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
