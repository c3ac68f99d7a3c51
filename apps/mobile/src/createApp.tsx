import { createCharacterLibrary } from '@inkgrid/core';
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { type AppStore, createAppStore } from './features/appState/createAppStore';
import { CharacterLibraryContext } from './features/characters/CharacterLibraryContext';
import { LanguageProvider } from './features/settings/LanguageProvider';
import { StorageBanner } from './features/storageHealth/StorageBanner';
import { Navigation } from './navigation/RootStack';
import type { AppServices } from './services/appServices';
import { ServicesContext } from './services/ServicesContext';
import { PINYIN_FONT_MODULE } from './theme/fonts';
import { colors, PINYIN_FONT_FAMILY } from './theme/tokens';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

/** True once stored state and the font are loaded. Until then the splash screen stays. */
function useLaunch({ launch }: AppStore): boolean {
  const [isFontLoaded, fontError] = useFonts({ [PINYIN_FONT_FAMILY]: PINYIN_FONT_MODULE });
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const isReady = isStateLoaded && (isFontLoaded || fontError !== null);
  useEffect(() => {
    void launch.then(() => setIsStateLoaded(true));
  }, [launch]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}

function useFlushInBackground({ flush }: AppStore): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void flush();
    });
    return () => subscription.remove();
  }, [flush]);
}

export function createApp(services: AppServices): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const appStore = createAppStore(services);
  const library = createCharacterLibrary((assetName) => services.assetReader.readText(assetName));

  return function App(): ReactNode {
    const isReady = useLaunch(appStore);
    useFlushInBackground(appStore);
    if (!isReady) return null;
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <CharacterLibraryContext value={library}>
              <StoreProvider store={appStore.store}>
                <LanguageProvider>
                  <StatusBar style="dark" />
                  <ErrorBoundary>
                    <Navigation theme={NAVIGATION_THEME} />
                  </ErrorBoundary>
                  <StorageBanner />
                </LanguageProvider>
              </StoreProvider>
            </CharacterLibraryContext>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
