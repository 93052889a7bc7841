import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredCounts } from '../../storage/stored-counts.ts';
import { Block, Page, PageScroll } from '../parts/page.tsx';
import { Pending } from '../parts/pending.tsx';
import { StatementPlate } from '../parts/plate.tsx';
import { Row, Section } from '../parts/rows.tsx';
import { Text } from '../parts/text.tsx';
import { useServices } from '../shell/services.ts';
import { SentFeedbackSection, SkippedSection } from './logs.tsx';
import { SourceSections } from './source-sections.tsx';

function StoredSection(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['storedCounts'], queryFn: useServices().countStored });
  const counts = query.data && (Object.entries(query.data) as [keyof StoredCounts, number][]);
  return (
    <Section title={t('privacy.stored')} intro={t('privacy.storedIntro')}>
      {counts?.map(([table, value]) => (
        <Row
          key={table}
          title={t(`privacy.counts.${table}`)}
          right={<Text>{t('common.number', { value })}</Text>}
        />
      )) ?? <Pending query={query} />}
    </Section>
  );
}

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('privacy.title')}>
      <PageScroll>
        <Block>
          <StatementPlate title={t('privacy.promise')} body={t('privacy.promiseBody')} />
        </Block>
        <SourceSections />
        <StoredSection />
        <SentFeedbackSection />
        <SkippedSection />
      </PageScroll>
    </Page>
  );
}
