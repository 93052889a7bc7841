import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { providerText } from '../../hazards/hazard.ts';
import { hazardName } from '../../watch/phrases.ts';
import type { WatchStatus } from '../../watch/watch.ts';
import { HazardSign } from '../parts/hazard-sign.tsx';
import { Icon } from '../parts/icon.tsx';
import { Text } from '../parts/text.tsx';
import { useLive, useServices, useStatus } from '../shell/services.ts';
import { SPACE, TYPE, usePalette } from '../theme/theme.ts';
import { nextOf, surroundsCar, useHazardsAhead, useRoad } from './use-road.ts';
import { distanceParts } from './wording.ts';

const SIGN_DP = 96;

const SILENCE_ICONS = {
  clear: 'check-circle-outline',
  locating: 'crosshairs-question',
  loading: 'cloud-download-outline',
  unknown: 'help-circle-outline',
} as const;

/** An empty road ahead is good news only when the watch has both a position and all its data. */
function reasonForSilence(
  { data, problems, canStart }: WatchStatus,
  located: boolean,
): keyof typeof SILENCE_ICONS {
  if (!located || !canStart) return 'locating';
  if (data === 'loading') return 'loading';
  const lacksData = problems.includes('dataRefused') || problems.includes('dataIncomplete');
  return data === 'fresh' && !lacksData ? 'clear' : 'unknown';
}

function NothingAhead(): ReactNode {
  const { t } = useTranslation();
  const located = useRoad((view) => view !== null);
  const reason = useStatus((status) => reasonForSilence(status, located));
  return (
    <View accessible style={[styles.area, styles.line]}>
      <Icon name={SILENCE_ICONS[reason]} size={64} tone={reason === 'clear' ? 'success' : 'secondary'} />
      <View style={styles.words}>
        <Text kind="title">{t(`driving.silence.${reason}.title`)}</Text>
        <Text kind="detail" tone="secondary">
          {t(`driving.silence.${reason}.body`)}
        </Text>
      </View>
    </View>
  );
}

/** `withText` adds the start of the provider's words, for when no list gives them in full. */
export function NextHazard({ withText }: { withText: boolean }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const language = useLive(useServices().device.language);
  const next = nextOf(useHazardsAhead());
  if (!next) return <NothingAhead />;
  const { type } = next.hazard;
  const { figure, unit } = distanceParts(next.roundedM, t);
  return (
    <View accessible style={styles.area}>
      <View style={styles.line}>
        <HazardSign type={type} size={SIGN_DP} />
        <Text kind="distance" style={styles.figure}>
          {figure}
          <Text kind="title">{unit}</Text>
        </Text>
      </View>
      <Text kind="title" style={[styles.name, { color: palette.hazard[type] }]}>
        {hazardName(next.hazard, language)}
      </Text>
      {withText && (
        <Text kind="detail" tone="secondary" numberOfLines={2} style={[styles.name, styles.text]}>
          {surroundsCar(next) ? '' : providerText(next.hazard, language)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // One height with or without a hazard, so that the map stays where the eye left it.
  area: { minHeight: SIGN_DP + 58, justifyContent: 'center', gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.m },
  words: { flexShrink: 1 },
  figure: { fontVariant: ['tabular-nums'] },
  text: { minHeight: TYPE.detail.lineHeight },
  name: { textAlign: 'center' },
});
