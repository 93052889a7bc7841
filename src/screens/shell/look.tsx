import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import type { IconName } from '../parts/icon.tsx';
import { useMeasuredSize, type Size } from '../parts/use-measured-size.ts';
import { THEMES } from '../theme/theme.ts';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  // Every icon stands beside a text or inside a labelled button, so screen readers skip it.
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons name={name as IconName} color={color} size={size} aria-hidden />
  ),
};

const AppSizeContext = createContext<Size>({ width: 0, height: 0 });

/** The room that the app has, which need not be the whole window. Zero until it has been measured. */
export const useAppSize = (): Size => use(AppSizeContext);

/** The app's ground, in the phone's light or dark mode. */
export function Look({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const [size, onLayout] = useMeasuredSize();
  return (
    <View style={{ flex: 1, backgroundColor: theme.palette.ground }} onLayout={onLayout}>
      <StatusBar style="auto" />
      <AppSizeContext value={size}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </AppSizeContext>
    </View>
  );
}
