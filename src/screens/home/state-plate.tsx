import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WatchStatus } from '../../watch/watch.ts';
import { Button } from '../parts/button.tsx';
import { Icon } from '../parts/icon.tsx';
import { LaneLine, Plate } from '../parts/plate.tsx';
import { Text } from '../parts/text.tsx';
import { useFormat } from '../parts/use-format.ts';
import { STATE_SIGNS } from '../parts/watch-state.ts';
import { useLive, useServices } from '../shell/services.ts';
import { SPACE } from '../theme/theme.ts';

/** A count of none is never shown as such: unless the watch calls the road quiet, it may be wrong. */
function roadSummary({ quiet, nearby, data }: WatchStatus, t: TFunction): string {
  if (quiet) return t('home.quiet');
  if (nearby && nearby.hazards > 0) return t('home.hazards', { count: nearby.hazards });
  if (data === 'notFetched' || data === 'loading') return t(`home.${data}`);
  return t('home.unknown');
}

export function StatePlate(): ReactNode {
  const { t } = useTranslation();
  const { watch } = useServices();
  const format = useFormat();
  const status = useLive(watch.status);
  const { state, nearby, dataAgeMin } = status;
  const sign = STATE_SIGNS[state];
  return (
    <Plate colour={sign.colour} style={styles.plate}>
      <View>
        <View style={styles.heading}>
          <Text kind="display" role="heading" aria-level={2} aria-live="polite" style={styles.state}>
            {t(`watch.state.${state}`)}
          </Text>
          <Icon name={sign.icon} size={32} />
        </View>
        <Text>{t(status.canStart ? `home.state.${state}` : 'home.withoutLocation')}</Text>
      </View>
      <LaneLine />
      <View>
        <Text kind="label">{roadSummary(status, t)}</Text>
        {nearby && nearby.cameras > 0 && (
          <Text kind="detail">{t('home.cameras', { count: nearby.cameras })}</Text>
        )}
        {dataAgeMin !== null && (
          <Text kind="detail">{t('home.dataAge', { updated: format.updated(dataAgeMin) })}</Text>
        )}
      </View>
      {state === 'off' && status.canStart && (
        <Button
          mode="outlined"
          icon="refresh"
          label={t('home.checkNow')}
          disabled={status.data === 'loading'}
          onPress={watch.refresh}
          style={styles.check}
        />
      )}
    </Plate>
  );
}

const styles = StyleSheet.create({
  plate: { padding: SPACE.m, gap: SPACE.m },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  state: { flex: 1 },
  check: { alignSelf: 'flex-start' },
});
