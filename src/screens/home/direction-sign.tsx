import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from '../parts/icon.tsx';
import { Plate, PLATE_LINE_DP } from '../parts/plate.tsx';
import { Text } from '../parts/text.tsx';
import { PAINT } from '../theme/palette.ts';
import { SPACE, TARGET_DP } from '../theme/theme.ts';

const DESTINATIONS = [
  { screen: 'driving', icon: 'steering' },
  { screen: 'trips', icon: 'road-variant' },
  { screen: 'settings', icon: 'cog' },
  { screen: 'about', icon: 'information' },
] as const;

export function DirectionSign({ onTrip }: { onTrip: boolean }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Plate colour="blue">
      {DESTINATIONS.filter(({ screen }) => onTrip || screen !== 'driving').map(({ screen, icon }, index) => (
        <TouchableRipple
          key={screen}
          role="button"
          aria-label={t(`${screen}.title`)}
          onPress={() => router.navigate(`/${screen}`)}
          rippleColor={PAINT.ripple}
          style={index > 0 && styles.divided}
        >
          <View style={styles.destination}>
            <Icon name={icon} />
            <Text kind="label" style={styles.name}>
              {t(`${screen}.title`)}
            </Text>
            <Icon name="arrow-right-thick" />
          </View>
        </TouchableRipple>
      ))}
    </Plate>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: PLATE_LINE_DP, borderColor: PAINT.white },
  destination: {
    minHeight: TARGET_DP + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  name: { flex: 1 },
});
