import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider, Switch, TouchableRipple } from 'react-native-paper';
import { SPACE, usePalette } from '../theme/theme.ts';
import { Icon, type IconName } from './icon.tsx';
import { Text, type Tone } from './text.tsx';

interface RowProps {
  title: string;
  detail?: string;
  tone?: Tone;
  left?: ReactNode;
  right?: ReactNode;
}

export function Section({
  title,
  intro,
  children,
}: PropsWithChildren<{ title?: string; intro?: string }>): ReactNode {
  return (
    <View>
      <View style={styles.heading}>
        {title && (
          <Text kind="label" tone="link" role="heading" aria-level={2}>
            {title}
          </Text>
        )}
        {intro && (
          <Text kind="detail" tone="secondary">
            {intro}
          </Text>
        )}
      </View>
      <Divider />
      {children}
    </View>
  );
}

function Strip({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={{ backgroundColor: usePalette().surface }}>
      {children}
      <Divider />
    </View>
  );
}

function RowContent({ title, detail, tone, left, right, children }: PropsWithChildren<RowProps>): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        {left}
        <View style={styles.texts}>
          <Text kind="label" tone={tone}>
            {title}
          </Text>
          {detail ? (
            <Text kind="detail" tone="secondary">
              {detail}
            </Text>
          ) : null}
        </View>
        {right}
      </View>
      {children}
    </View>
  );
}

/** Children go under the title, across the row's whole width. */
export function Row(props: PropsWithChildren<RowProps>): ReactNode {
  return (
    <Strip>
      <RowContent {...props} />
    </Strip>
  );
}

export function NoteRow({ text }: { text: string }): ReactNode {
  return (
    <Strip>
      <Text kind="detail" tone="secondary" style={styles.note}>
        {text}
      </Text>
    </Strip>
  );
}

interface ActionRowProps
  extends Omit<RowProps, 'right'>, Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  onPress: () => void;
  icon?: IconName;
}

export function ActionRow({
  onPress,
  accessibilityActions,
  onAccessibilityAction,
  icon = 'chevron-right',
  ...row
}: ActionRowProps): ReactNode {
  return (
    <Strip>
      <TouchableRipple
        role="button"
        onPress={onPress}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={onAccessibilityAction}
      >
        <RowContent {...row} right={<Icon name={icon} tone={row.tone ?? 'secondary'} />} />
      </TouchableRipple>
    </Strip>
  );
}

interface SwitchRowProps extends Omit<RowProps, 'right' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row takes a tap, while screen readers and keyboards meet only the switch. */
export function SwitchRow({ value, onChange, disabled = false, ...row }: SwitchRowProps): ReactNode {
  return (
    <Strip>
      <TouchableRipple accessible={false} tabIndex={-1} disabled={disabled} onPress={() => onChange(!value)}>
        <RowContent
          {...row}
          tone={disabled ? 'secondary' : 'text'}
          right={
            <Switch
              aria-label={row.title}
              value={value}
              disabled={disabled}
              onValueChange={onChange}
              style={disabled && styles.disabled}
            />
          }
        />
      </TouchableRipple>
    </Strip>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.m, paddingTop: SPACE.l, paddingBottom: SPACE.s, gap: SPACE.xs },
  row: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s + SPACE.xs, gap: SPACE.s },
  line: { minHeight: SPACE.xl, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  note: { padding: SPACE.m },
  disabled: { opacity: 0.5 },
  texts: { flex: 1 },
});
