import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../units.ts';
import { IconButton } from '../parts/button.tsx';
import { Text } from '../parts/text.tsx';
import { useFormat } from '../parts/use-format.ts';
import { SPACE, TARGET_DP, usePalette } from '../theme/theme.ts';

interface TimePickerProps {
  label: string;
  fromMs: number;
  toMs: number;
  valueMs: number;
  onChange: (atMs: number) => void;
}

/** Picks a minute within a span. Android's own time picker takes no limits, and a trip can pass midnight. */
export function TimePicker({ label, fromMs, toMs, valueMs, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  // The native slider holds a 32-bit float, so it counts minutes from the start and not from 1970.
  const firstMinute = Math.floor(fromMs / MINUTE_MS);
  const stepAt = (atMs: number): number => Math.floor(atMs / MINUTE_MS) - firstMinute;
  const [step, lastStep] = [stepAt(valueMs), stepAt(toMs)];
  const pick = (picked: number): void => onChange(clamp((firstMinute + picked) * MINUTE_MS, fromMs, toMs));
  return (
    <View>
      <Text kind="label">{label}</Text>
      <View style={styles.stepper}>
        <IconButton
          mode="outlined"
          icon="minus"
          label={t('feedback.earlier')}
          disabled={step === 0}
          onPress={() => pick(step - 1)}
        />
        <Text kind="display" aria-live="polite">
          {format.time(valueMs)}
        </Text>
        <IconButton
          mode="outlined"
          icon="plus"
          label={t('feedback.later')}
          disabled={step === lastStep}
          onPress={() => pick(step + 1)}
        />
      </View>
      {lastStep > 0 && (
        <Slider
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={lastStep}
          aria-valuenow={step}
          aria-valuetext={format.time(valueMs)}
          accessibilityLabel={label}
          step={1}
          maximumValue={lastStep}
          value={step}
          onValueChange={pick}
          minimumTrackTintColor={palette.link}
          maximumTrackTintColor={palette.secondary}
          thumbTintColor={palette.link}
          style={styles.slider}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACE.s,
  },
  slider: { height: TARGET_DP },
});
