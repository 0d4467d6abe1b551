import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from './components/offline/DataProvider';
import { ErrorBoundary } from './components/shell/ErrorBoundary';
import { ConfirmHost } from './components/ui/ConfirmHost';
import { ToastHost } from './components/ui/ToastHost';
import { i18n } from './i18n';
import { AppNavigator } from './navigation/AppNavigator';
import { declareLanguage, forgetAddress, keepForOffline } from './platform/page';
import { useSession } from './store/session.store';
import { useSettings } from './store/settings.store';
import { FONT_FILES } from './theme/font-files';
import { paperTheme } from './theme/library-themes';

function showLanguage({ language }: ReturnType<typeof useSettings.getState>): void {
  if (i18n.language !== language) void i18n.changeLanguage(language);
  declareLanguage(language);
}

showLanguage(useSettings.getState());
useSettings.subscribe(showLanguage);
useSession.subscribe((now, before) => {
  if (before.session && !now.session) forgetAddress();
});

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = fontsLoaded || fontError !== null;
  // Only after the fonts, so that a slow network does not fetch them twice.
  useEffect(() => {
    if (ready) keepForOffline();
  }, [ready]);
  if (!ready) return null;

  return (
    <SafeAreaProvider>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="light" />
        <ErrorBoundary>
          <DataProvider>
            <AppNavigator />
          </DataProvider>
        </ErrorBoundary>
        <ConfirmHost />
        <ToastHost />
      </PaperProvider>
    </SafeAreaProvider>
  );
}
