import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { HAZARD_TYPES, type HazardType } from '../../hazards/hazard.ts';
import type { MissedReport, TripDetail } from '../../storage/trip.ts';
import { IconButton } from '../parts/button.tsx';
import { Dialog } from '../parts/dialog.tsx';
import { HazardSign } from '../parts/hazard-sign.tsx';
import { Icon } from '../parts/icon.tsx';
import { ActionRow, Row, Section } from '../parts/rows.tsx';
import { Text } from '../parts/text.tsx';
import { useFormat } from '../parts/use-format.ts';
import { useServices } from '../shell/services.ts';
import { useSave } from '../shell/storage.tsx';
import { SPACE, TARGET_DP } from '../theme/theme.ts';
import { SentMark } from './sent-mark.tsx';
import { TimePicker } from './time-picker.tsx';

function useTypeName(): (type: HazardType) => string {
  const { t } = useTranslation('speech');
  return (type) => t(`hazard.${type}.reported`);
}

function TypePicker({
  value,
  onChange,
}: {
  value: HazardType;
  onChange: (type: HazardType) => void;
}): ReactNode {
  const { t } = useTranslation();
  const nameOf = useTypeName();
  return (
    <View role="radiogroup" aria-label={t('feedback.missedType')}>
      <Text kind="label">{t('feedback.missedType')}</Text>
      {HAZARD_TYPES.map((type) => (
        <TouchableRipple
          key={type}
          role="radio"
          aria-label={nameOf(type)}
          aria-checked={type === value}
          onPress={() => onChange(type)}
        >
          <View style={styles.choice}>
            <HazardSign type={type} size={32} />
            <Text style={styles.name}>{nameOf(type)}</Text>
            <Icon
              name={type === value ? 'radiobox-marked' : 'radiobox-blank'}
              tone={type === value ? 'link' : 'secondary'}
            />
          </View>
        </TouchableRipple>
      ))}
    </View>
  );
}

function ReportRow({ report }: { report: MissedReport }): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const save = useSave();
  const name = useTypeName()(report.type);
  const time = useFormat().time(report.occurredAtMs);
  const remove = (
    <IconButton
      icon="trash-can-outline"
      label={t('feedback.remove', { report: `${name}, ${time}` })}
      onPress={() => save(feedback.deleteMissed(report.id))}
    />
  );
  return (
    <Row
      title={name}
      detail={time}
      left={<HazardSign type={report.type} />}
      right={report.sentAtMs === null && remove}
    >
      <SentMark sentAtMs={report.sentAtMs} />
    </Row>
  );
}

export function MissedSection({ trip }: { trip: TripDetail & { endedAtMs: number } }): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const save = useSave();
  const [asking, setAsking] = useState(false);
  const [type, setType] = useState<HazardType>('slippery');
  const [atMs, setAtMs] = useState(Math.round((trip.startedAtMs + trip.endedAtMs) / 2));
  return (
    <Section title={t('feedback.missed')}>
      {trip.missedReports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
      <ActionRow title={t('feedback.reportMissed')} tone="link" icon="plus" onPress={() => setAsking(true)} />
      <Dialog
        open={asking}
        title={t('feedback.reportMissed')}
        confirmLabel={t('feedback.add')}
        onConfirm={() => save(feedback.reportMissed(trip.id, type, atMs))}
        onClose={() => setAsking(false)}
      >
        <TimePicker
          label={t('feedback.missedTime')}
          fromMs={trip.startedAtMs}
          toMs={trip.endedAtMs}
          valueMs={atMs}
          onChange={setAtMs}
        />
        <TypePicker value={type} onChange={setType} />
      </Dialog>
    </Section>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: TARGET_DP, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  name: { flex: 1 },
});
