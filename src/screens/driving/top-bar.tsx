import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../parts/button.tsx';
import { Plate } from '../parts/plate.tsx';
import { Text } from '../parts/text.tsx';
import { useServices, useSetting, useStatus } from '../shell/services.ts';
import { useChangeSettings } from '../shell/storage.tsx';
import { FONT, SPACE, usePalette } from '../theme/theme.ts';
import { useRoad } from './use-road.ts';

/** Like the phone's own bars, this one stays on one line whatever the text size. */
const MAX_GROWTH = 1.2;

function RoadShield(): ReactNode {
  const { t } = useTranslation();
  const number = useRoad((view) => view?.roadNumbers[0]);
  if (!number) return null;
  return (
    <View accessible role="img" aria-label={t('driving.road', { number })}>
      <Plate colour={number.startsWith('E') ? 'green' : 'blue'}>
        <Text kind="label" maxFontSizeMultiplier={MAX_GROWTH} style={styles.number}>
          {number}
        </Text>
      </Plate>
    </View>
  );
}

export function TopBar(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const palette = usePalette();
  const { roads } = useServices();
  const changeSettings = useChangeSettings();
  const mapOn = useSetting('mapOn');
  const state = useStatus((status) => status.state);
  return (
    <View style={styles.bar}>
      <IconButton icon="home-outline" label={t('home.title')} onPress={() => router.dismissTo('/')} />
      <View style={styles.state}>
        <Text
          kind="label"
          role="heading"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_GROWTH}
          style={{ flexShrink: 1, color: state === 'watching' ? palette.success : palette.sign.yellow }}
        >
          {t(`watch.state.${state}`)}
        </Text>
        <RoadShield />
      </View>
      {roads && (
        <IconButton
          icon={mapOn ? 'format-list-bulleted' : 'map-outline'}
          label={t(mapOn ? 'driving.hideMap' : 'driving.showMap')}
          onPress={() => changeSettings({ mapOn: !mapOn })}
        />
      )}
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs },
  state: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACE.s },
  number: { fontFamily: FONT.extraBold, paddingHorizontal: SPACE.s },
});
