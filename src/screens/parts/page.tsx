import { useRouter } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE, usePalette } from '../theme/theme.ts';
import { IconButton } from './button.tsx';
import { Text } from './text.tsx';

/** A screen's ground, clear of the status bar, the notch and the home bar. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clearance = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return <View style={[styles.fill, clearance, { backgroundColor: usePalette().ground }]}>{children}</View>;
}

/** A screen with a title and a way back. */
export function Page({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
        <Text kind="title" role="heading" style={styles.fill}>
          {title}
        </Text>
        {action}
      </View>
      <Divider />
      {children}
    </Screen>
  );
}

export function PageScroll({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.scroll}>
      {children}
    </ScrollView>
  );
}

/** Text, plates and buttons, set in from the edges. Rows run the full width and need none. */
export function Block({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.block}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, padding: SPACE.xs },
  scroll: { ...COLUMN, flexGrow: 1, paddingBottom: SPACE.m },
  block: { ...COLUMN, padding: SPACE.m, gap: SPACE.m },
});
