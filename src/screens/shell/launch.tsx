import { Overpass_400Regular } from '@expo-google-fonts/overpass/400Regular';
import { Overpass_600SemiBold } from '@expo-google-fonts/overpass/600SemiBold';
import { Overpass_800ExtraBold } from '@expo-google-fonts/overpass/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { translations } from '../../i18n/translations.ts';
import type { Services } from '../../services.ts';
import { FONT } from '../theme/theme.ts';
import { CrashScreen } from './crash-screen.tsx';
import { ServicesContext } from './services.ts';

const FONT_FILES = {
  ...MaterialCommunityIcons.font,
  [FONT.regular]: Overpass_400Regular,
  [FONT.semiBold]: Overpass_600SemiBold,
  [FONT.extraBold]: Overpass_800ExtraBold,
};

/** Keeps the splash screen up until the services and the fonts are ready. */
export function Launch({
  services,
  children,
}: PropsWithChildren<{ services: Promise<Services> }>): ReactNode {
  const [outcome, setOutcome] = useState<{ launched: Services } | { error: unknown } | null>(null);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // The system's typeface will do if ours cannot be read.
  const ready = outcome !== null && (fontsLoaded || fontError !== null);

  useEffect(() => {
    services.then(
      (launched) => setOutcome({ launched }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [services]);

  useEffect(() => {
    if (ready) hideSplashScreen();
  }, [ready]);

  if (!ready) return null;
  return (
    <I18nextProvider i18n={translations}>
      {'launched' in outcome ? (
        <ServicesContext value={outcome.launched}>{children}</ServicesContext>
      ) : (
        <CrashScreen error={outcome.error} />
      )}
    </I18nextProvider>
  );
}
