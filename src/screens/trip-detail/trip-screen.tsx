import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripDetail } from '../../storage/trip.ts';
import { Button } from '../parts/button.tsx';
import { DeleteRow } from '../parts/delete-row.tsx';
import { EmptyState } from '../parts/empty-state.tsx';
import { Block, Page, PageScroll } from '../parts/page.tsx';
import { Pending } from '../parts/pending.tsx';
import { NoteRow, Section } from '../parts/rows.tsx';
import { useServices, useSetting } from '../shell/services.ts';
import { useDeleteTrip } from '../trips/use-delete-trip.ts';
import { MissedSection } from './missed-section.tsx';
import { SendBar } from './send-bar.tsx';
import { TripPlate } from './trip-plate.tsx';
import { WarningRow } from './warning-row.tsx';

function Details({ trip, onDeleted }: { trip: TripDetail; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const betaOn = useSetting('betaOn');
  const deleteTrip = useDeleteTrip(trip.id, onDeleted);
  const { endedAtMs, warnings } = trip;
  // Answers are for after the trip, not for the driver's seat.
  const answering = betaOn && endedAtMs !== null;
  return (
    <>
      <PageScroll>
        <Block>
          <TripPlate trip={trip} />
        </Block>
        <Section
          title={t('trip.spoken')}
          intro={answering && warnings.length > 0 ? t('feedback.intro') : undefined}
        >
          {warnings.map((warning) => (
            <WarningRow key={warning.id} warning={warning} answering={answering} />
          ))}
          {warnings.length === 0 && <NoteRow text={t('trip.noWarnings')} />}
        </Section>
        {answering && <MissedSection trip={{ ...trip, endedAtMs }} />}
        {endedAtMs !== null && (
          <Section>
            <DeleteRow
              title={t('trip.delete')}
              question={t('trip.deleteQuestion')}
              consequence={t('trip.deleteBody')}
              onDelete={deleteTrip}
            />
          </Section>
        )}
      </PageScroll>
      {answering && <SendBar trip={trip} />}
    </>
  );
}

export function TripScreen(): ReactNode {
  const { t } = useTranslation();
  const { trips } = useServices();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({ queryKey: ['trip', id], queryFn: () => trips.detail(id) });
  const showTrips = (): void => router.dismissTo('/trips');
  return (
    <Page title={t('trip.title')}>
      {query.data && <Details trip={query.data} onDeleted={showTrips} />}
      {query.data === undefined && <Pending query={query} />}
      {query.data === null && (
        <PageScroll>
          <EmptyState icon="road-variant" body={t('trip.gone')}>
            <Button label={t('trip.showTrips')} onPress={showTrips} />
          </EmptyState>
        </PageScroll>
      )}
    </Page>
  );
}
