import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SpokenWarning } from '../../storage/trip.ts';
import { Button } from '../parts/button.tsx';
import { HazardSign } from '../parts/hazard-sign.tsx';
import { Row } from '../parts/rows.tsx';
import { useFormat } from '../parts/use-format.ts';
import { useServices } from '../shell/services.ts';
import { useSave } from '../shell/storage.tsx';
import { SPACE } from '../theme/theme.ts';
import { SentMark } from './sent-mark.tsx';

const ANSWERS = [
  { answer: 'correct', icon: 'check', tone: 'success' },
  { answer: 'wrong', icon: 'close', tone: 'danger' },
] as const;

function Answers({ warning }: { warning: SpokenWarning }): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const save = useSave();
  return (
    <>
      <View role="radiogroup" aria-label={warning.text} style={styles.answers}>
        {ANSWERS.map(({ answer, icon, tone }) => {
          const chosen = warning.feedback === answer;
          // An answer that has been sent can be changed, but not taken back.
          const next = chosen && warning.sentAtMs === null ? 'none' : answer;
          return (
            <Button
              key={answer}
              role="radio"
              aria-checked={chosen}
              mode={chosen ? 'filled' : 'outlined'}
              tone={chosen ? tone : 'secondary'}
              icon={icon}
              label={t(`feedback.${answer}`)}
              onPress={() => save(feedback.answer(warning.id, next))}
              style={styles.answer}
            />
          );
        })}
      </View>
      {warning.feedback !== 'none' && <SentMark sentAtMs={warning.sentAtMs} />}
    </>
  );
}

export const WarningRow = memo(function WarningRow({
  warning,
  answering,
}: {
  warning: SpokenWarning;
  answering: boolean;
}) {
  const format = useFormat();
  const detail = [format.time(warning.spokenAtMs), warning.providerText].filter(Boolean).join(' • ');
  return (
    <Row title={warning.text} detail={detail} left={<HazardSign type={warning.type} />}>
      {answering && <Answers warning={warning} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  answer: { flexGrow: 1, minWidth: '45%' },
});
