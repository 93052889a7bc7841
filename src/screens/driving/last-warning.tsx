import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../parts/icon.tsx';
import { Text } from '../parts/text.tsx';
import { useFormat } from '../parts/use-format.ts';
import { useLive, useServices } from '../shell/services.ts';
import { SPACE } from '../theme/theme.ts';

export function LastWarning(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { watch } = useServices();
  const last = useLive(watch.lastWarning);
  const saying = useLive(watch.speaking, (phrase) => (phrase?.kind === 'warning' ? phrase.text : null));
  const caption = last
    ? t('driving.lastWarningAt', { time: format.time(last.spokenAtMs) })
    : t('driving.lastWarning');
  return (
    <View accessible style={styles.line}>
      <Icon name={saying ? 'volume-high' : 'history'} size={32} tone={saying ? 'text' : 'secondary'} />
      <View style={styles.words}>
        <Text kind="detail" tone="secondary">
          {saying ? t('driving.speaking') : caption}
        </Text>
        <Text kind="label">{saying ?? last?.text ?? t('driving.noWarningYet')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  words: { flex: 1 },
});
