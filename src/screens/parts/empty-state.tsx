import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/theme.ts';
import { Icon, type IconName } from './icon.tsx';
import { Plate } from './plate.tsx';
import { Text } from './text.tsx';

/** Fills a screen that has nothing else to show. Its children offer the next step. */
export function EmptyState({
  icon,
  title,
  body,
  children,
}: PropsWithChildren<{ icon: IconName; title?: string; body: string }>): ReactNode {
  return (
    <View style={styles.centre}>
      <Plate colour="blue" style={styles.sign}>
        <Icon name={icon} size={56} />
      </Plate>
      {title && (
        <Text kind="title" role="heading" style={styles.text}>
          {title}
        </Text>
      )}
      <Text kind={title ? 'body' : 'label'} style={styles.text}>
        {body}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.l, padding: SPACE.xl },
  sign: { padding: SPACE.m },
  text: { maxWidth: 280, textAlign: 'center' },
});
