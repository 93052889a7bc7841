import { groupBy, mapValues } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Box } from '../../geo/geometry.ts';
import { MINUTE_MS, SECOND_MS } from '../../units.ts';
import type { FeedStatus } from '../../watch/watch.ts';
import { Row, Section } from '../parts/rows.tsx';
import { Text, Verbatim } from '../parts/text.tsx';
import { useFormat } from '../parts/use-format.ts';
import { useLive, useServices } from '../shell/services.ts';

/** Often enough for ages that are shown in whole minutes. */
const AGEING_INTERVAL_MS = 10 * SECOND_MS;

function useNowMs(): number {
  const { clock } = useServices().device;
  const [nowMs, setNowMs] = useState(() => clock.nowMs());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.nowMs()), AGEING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return nowMs;
}

function describeBox(box: Box | null, t: TFunction): string {
  if (!box) return t('privacy.noBox');
  const [west, south, east, north] = box;
  return t(
    'privacy.box',
    mapValues({ west, south, east, north }, (value) =>
      t('common.number', { value, maximumFractionDigits: 10 }),
    ),
  );
}

function FeedRow({ feed, nowMs }: { feed: FeedStatus; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastFetchAtMs, lastRequest, lastError } = feed;
  const lines = [
    lastFetchAtMs !== null &&
      t('privacy.dataAge', { updated: format.updated(Math.floor((nowMs - lastFetchAtMs) / MINUTE_MS)) }),
    lastRequest
      ? t('privacy.lastRequest', { when: format.dayAndTime(lastRequest.atMs) })
      : t('privacy.neverAsked'),
    lastRequest && describeBox(lastRequest.box, t),
  ];
  return (
    <Row title={t(`privacy.subject.${feed.subject}`)} detail={lines.filter(Boolean).join('\n')}>
      {lastError && (
        <>
          <Text tone="danger">{t(`privacy.error.${lastError.kind}`)}</Text>
          <Verbatim text={lastError.message} />
        </>
      )}
    </Row>
  );
}

export function SourceSections(): ReactNode {
  const { t } = useTranslation();
  const feeds = useLive(useServices().watch.feeds);
  const nowMs = useNowMs();
  return Object.entries(groupBy(feeds, (feed) => feed.sourceName)).map(([name, ofSource]) => (
    <Section key={name} title={name} intro={t('privacy.sentTo', { host: ofSource[0]?.host })}>
      {ofSource.map((feed) => (
        <FeedRow key={feed.id} feed={feed} nowMs={nowMs} />
      ))}
    </Section>
  ));
}
