import { useRouter } from 'expo-router';
import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { TripSummary } from '../../storage/trip.ts';
import { Button } from '../parts/button.tsx';
import { ActionRow } from '../parts/rows.tsx';
import { useFormat } from '../parts/use-format.ts';
import { useDeleteTrip } from './use-delete-trip.ts';

/** A swipe uncovers Delete. Screen readers get it as an action, and everyone finds it in the trip itself. */
export const TripRow = memo(function TripRow(trip: TripSummary) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const deleteTrip = useDeleteTrip(trip.id);
  // With a mouse, a swipe ends in a click, which must not open the trip.
  const swiped = useRef(false);
  const title = format.dayAndTime(trip.startedAtMs);
  const row = {
    title,
    detail: [
      format.tripDuration(trip),
      format.tripLength(trip.distanceKm),
      t('trips.warnings', { count: trip.warningCount }),
    ].join(' • '),
    onPress() {
      if (!swiped.current) router.navigate(`/trips/${trip.id}`);
    },
  };
  if (trip.endedAtMs === null) return <ActionRow {...row} />;

  const renderDelete = (): ReactNode => (
    <Button
      tone="danger"
      icon="trash-can-outline"
      label={t('common.delete')}
      aria-label={t('trips.deleteNamed', { trip: title })}
      onPress={deleteTrip}
      style={styles.delete}
    />
  );
  return (
    <Swipeable
      renderRightActions={renderDelete}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableClose={() => (swiped.current = false)}
    >
      <ActionRow
        {...row}
        accessibilityActions={[{ name: 'delete', label: t('trip.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteTrip()}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({ delete: { borderRadius: 0 } });
