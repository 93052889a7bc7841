import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { providerText } from '../../hazards/hazard.ts';
import type { Language } from '../../i18n/language.ts';
import { hazardName } from '../../watch/phrases.ts';
import { HazardSign } from '../parts/hazard-sign.tsx';
import { Text } from '../parts/text.tsx';
import { useLive, useServices } from '../shell/services.ts';
import { SPACE } from '../theme/theme.ts';
import { surroundsCar, useHazardsAhead, type HazardAhead } from './use-road.ts';
import { distanceParts } from './wording.ts';

const HazardRow = memo(function HazardRow({
  hazard,
  roundedM,
  language,
}: HazardAhead & { language: Language }) {
  const { t } = useTranslation();
  const { figure, unit } = distanceParts(roundedM, t);
  const text = providerText(hazard, language);
  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <HazardSign type={hazard.type} size={32} />
        <Text kind="label" style={styles.name}>
          {hazardName(hazard, language)}
        </Text>
        <Text kind="label">{figure + unit}</Text>
      </View>
      {text !== '' && (
        <Text kind="detail" tone="secondary">
          {text}
        </Text>
      )}
    </View>
  );
});

/** Everything ahead in words or, under a map, only the stretches and areas that the car is in. */
export function HazardList({ underMap }: { underMap: boolean }): ReactNode {
  const language = useLive(useServices().device.language);
  return useHazardsAhead(underMap ? surroundsCar : undefined).map((ahead) => (
    <HazardRow key={ahead.hazard.id} {...ahead} language={language} />
  ));
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
});
