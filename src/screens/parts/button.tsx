import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton as PaperIconButton, TouchableRipple } from 'react-native-paper';
import { CORNER_DP, SPACE, TARGET_DP, usePalette } from '../theme/theme.ts';
import { Icon, type IconName } from './icon.tsx';
import { InkContext, Text, useInk, type Tone } from './text.tsx';

interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface ButtonProps extends Action, AccessibilityProps {
  mode?: 'filled' | 'outlined' | 'text';
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own button cuts its label to one line, which large text overflows. This one wraps. */
export function Button({
  label,
  mode = 'filled',
  tone = 'link',
  icon,
  style,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const colour = useInk(tone);
  const looks = { filled: { backgroundColor: colour }, outlined: { borderColor: colour }, text: null };
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      style={[styles.button, looks[mode], props.disabled && styles.disabled, style]}
      {...props}
    >
      <InkContext value={mode === 'filled' ? palette.onLink : colour}>
        {icon && <Icon name={icon} size={20} />}
        <Text kind="label" style={styles.label}>
          {label}
        </Text>
      </InkContext>
    </TouchableRipple>
  );
}

export function IconButton({ label, ...props }: Action & { icon: IconName; mode?: 'outlined' }): ReactNode {
  return (
    <PaperIconButton
      accessibilityLabel={label}
      iconColor={useInk('text')}
      size={26}
      style={styles.iconButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET_DP,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: CORNER_DP,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { width: TARGET_DP, height: TARGET_DP, borderRadius: CORNER_DP, margin: 0 },
});
