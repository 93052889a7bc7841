import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';
import type { TripSummary } from '../../storage/trip.ts';
import { EmptyState } from '../parts/empty-state.tsx';
import { Page, PageScroll } from '../parts/page.tsx';
import { Pending } from '../parts/pending.tsx';
import { useServices } from '../shell/services.ts';
import { COLUMN } from '../theme/theme.ts';
import { TripRow } from './trip-row.tsx';

const PAGE_TRIPS = 100;
/** Screenfuls kept mounted. Each row holds gesture handlers, so the default of 21 is costly. */
const WINDOW_SCREENS = 5;

const renderTrip: ListRenderItem<TripSummary> = ({ item }) => <TripRow {...item} />;

function TripList(): ReactNode {
  const { t } = useTranslation();
  const { trips } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['trips'],
    queryFn: ({ pageParam }) => trips.list(PAGE_TRIPS, pageParam),
    initialPageParam: undefined as TripSummary | undefined,
    getNextPageParam: (page) => page[PAGE_TRIPS - 1],
    select: ({ pages }) => pages.flat(),
  });
  if (!query.data?.length) {
    return (
      <PageScroll>
        {query.data ? <EmptyState icon="road-variant" body={t('trips.empty')} /> : <Pending query={query} />}
      </PageScroll>
    );
  }
  return (
    <FlatList
      data={query.data}
      renderItem={renderTrip}
      windowSize={WINDOW_SCREENS}
      contentContainerStyle={COLUMN}
      onEndReached={() => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }))}
      ListFooterComponent={query.hasNextPage ? <Pending query={query} /> : undefined}
    />
  );
}

export function TripsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('trips.title')}>
      <TripList />
    </Page>
  );
}
