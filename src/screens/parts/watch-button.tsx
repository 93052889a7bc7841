import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useServices, useStatus } from '../shell/services.ts';
import { PAINT, type SignColour } from '../theme/palette.ts';
import { SPACE } from '../theme/theme.ts';
import { Icon, type IconName } from './icon.tsx';
import { Plate } from './plate.tsx';
import { Text } from './text.tsx';

/** Start and Stop take each other's place, so the second half of a double tap would undo the first. */
const DOUBLE_TAP_MS = 500;

interface PlateButtonProps {
  colour: SignColour;
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

function PlateButton({ colour, icon, label, onPress, disabled = false }: PlateButtonProps): ReactNode {
  const [justShown, setJustShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustShown(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View pointerEvents={justShown ? 'none' : 'auto'} style={disabled && styles.disabled}>
      <Plate colour={disabled ? 'grey' : colour}>
        <TouchableRipple
          role="button"
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          rippleColor={PAINT.ripple}
        >
          <View style={styles.face}>
            <Icon name={icon} size={36} />
            <Text kind="display">{label}</Text>
          </View>
        </TouchableRipple>
      </Plate>
    </View>
  );
}

export function StartButton(): ReactNode {
  const { t } = useTranslation();
  const { watch } = useServices();
  const canStart = useStatus((status) => status.canStart);
  return (
    <View style={styles.start}>
      {!canStart && (
        <Text kind="detail" tone="secondary" style={styles.reason}>
          {t('watch.cannotStart')}
        </Text>
      )}
      <PlateButton
        colour="green"
        icon="play"
        label={t('watch.start')}
        disabled={!canStart}
        onPress={() => watch.start('manual')}
      />
    </View>
  );
}

export function StopButton(): ReactNode {
  const { t } = useTranslation();
  return <PlateButton colour="red" icon="stop" label={t('watch.stop')} onPress={useServices().watch.stop} />;
}

const styles = StyleSheet.create({
  face: { minHeight: 72, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.s },
  disabled: { opacity: 0.5 },
  start: { gap: SPACE.s },
  reason: { textAlign: 'center' },
});
