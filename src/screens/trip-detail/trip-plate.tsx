import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TripDetail } from '../../storage/trip.ts';
import { LaneLine, Plate } from '../parts/plate.tsx';
import { Text } from '../parts/text.tsx';
import { useFormat } from '../parts/use-format.ts';
import { SPACE } from '../theme/theme.ts';

/** The trip's figures, set like the places and distances on a distance sign. */
export function TripPlate({ trip }: { trip: TripDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const span = `${format.time(trip.startedAtMs)}–${trip.endedAtMs === null ? '' : format.time(trip.endedAtMs)}`;
  const figures = [
    [t('trip.duration'), format.tripDuration(trip)],
    [t('trip.distance'), format.tripLength(trip.distanceKm)],
    [t('trip.warnings'), trip.warnings.length],
  ];
  return (
    <Plate colour="blue" style={styles.plate}>
      <View>
        <Text kind="title">{format.day(trip.startedAtMs)}</Text>
        <Text>{`${span} • ${t(`trip.startMode.${trip.startMode}`)}`}</Text>
      </View>
      <LaneLine />
      <View style={styles.figures}>
        {figures.map(([name, value]) => (
          <View key={name} accessible style={styles.figure}>
            <Text>{name}</Text>
            <Text kind="label">{value}</Text>
          </View>
        ))}
      </View>
    </Plate>
  );
}

const styles = StyleSheet.create({
  plate: { padding: SPACE.m, gap: SPACE.m },
  figures: { gap: SPACE.xs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.m },
});
