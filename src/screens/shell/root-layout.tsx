import { Stack, useRouter } from 'expo-router';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { translations } from '../../i18n/translations.ts';
import { usePalette } from '../theme/theme.ts';
import { Look } from './look.tsx';
import { useLive, useServices, useStatus } from './services.ts';
import { StorageProvider } from './storage.tsx';
import { ToastProvider } from './toast.tsx';

function Screens(): ReactNode {
  const router = useRouter();
  const palette = usePalette();
  const tripId = useStatus(({ trip }) => trip?.id);

  useEffect(() => {
    if (tripId) router.navigate('/driving');
  }, [router, tripId]);

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.ground } }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={tripId !== undefined}>
        <Stack.Screen name="driving" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  const language = useLive(useServices().device.language);
  useLayoutEffect(() => void translations.changeLanguage(language), [language]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StorageProvider>
          <Look>
            <ToastProvider>
              <Screens />
            </ToastProvider>
          </Look>
        </StorageProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
