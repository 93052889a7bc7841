import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../parts/delete-row.tsx';
import { Pending } from '../parts/pending.tsx';
import { ActionRow, NoteRow, Row, Section } from '../parts/rows.tsx';
import { Verbatim } from '../parts/text.tsx';
import { useFormat } from '../parts/use-format.ts';
import { useServices } from '../shell/services.ts';
import { useSave } from '../shell/storage.tsx';

const FIRST_ENTRIES = 5;
const MORE_ENTRIES = 50;

interface LogProps<Entry> {
  query: UseQueryResult<Entry[]>;
  whenEmpty: string;
  describe: (entry: Entry) => { title: string; text: string };
}

function Log<Entry>({ query, whenEmpty, describe }: LogProps<Entry>): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ENTRIES);
  if (!query.data) return <Pending query={query} />;
  if (query.data.length === 0) return <NoteRow text={whenEmpty} />;
  const left = query.data.length - shown;
  return (
    <>
      {query.data
        .slice(0, shown)
        .map(describe)
        .map(({ title, text }, index) => (
          <Row key={index} title={title}>
            <Verbatim text={text} />
          </Row>
        ))}
      {left > 0 && (
        <ActionRow
          title={t('privacy.showMore', { left })}
          tone="link"
          icon="chevron-down"
          onPress={() => setShown(shown + MORE_ENTRIES)}
        />
      )}
    </>
  );
}

export function SentFeedbackSection(): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const format = useFormat();
  const save = useSave();
  const query = useQuery({ queryKey: ['sentFeedback'], queryFn: () => feedback.sent() });
  const { host } = feedback;
  return (
    <Section title={t('privacy.feedback')} intro={host ? t('privacy.feedbackIntro', { host }) : undefined}>
      <Log
        query={query}
        whenEmpty={t('privacy.noFeedback')}
        describe={({ sentAtMs, body }) => ({ title: format.dayAndTime(sentAtMs), text: body })}
      />
      {Boolean(query.data?.length) && (
        <DeleteRow
          title={t('privacy.clearFeedback')}
          question={t('privacy.clearQuestion')}
          consequence={t('privacy.clearBody')}
          onDelete={() => save(feedback.clearSent())}
        />
      )}
    </Section>
  );
}

export function SkippedSection(): ReactNode {
  const { t } = useTranslation();
  const { skippedLog } = useServices();
  const format = useFormat();
  const query = useQuery({ queryKey: ['skippedRecords'], queryFn: () => skippedLog.list() });
  return (
    <Section title={t('privacy.skipped')} intro={t('privacy.skippedIntro')}>
      <Log
        query={query}
        whenEmpty={t('privacy.noSkipped')}
        describe={({ source, atMs, reason }) => ({
          title: `${source} • ${format.dayAndTime(atMs)}`,
          text: reason,
        })}
      />
    </Section>
  );
}
