import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../parts/icon.tsx';
import { Block, PageScroll } from '../parts/page.tsx';
import { Text } from '../parts/text.tsx';
import { SPACE } from '../theme/theme.ts';

interface CardProps {
  picture?: ReactNode;
  title: string;
  actions: ReactNode;
}

export function Card({ picture, title, actions, children }: PropsWithChildren<CardProps>): ReactNode {
  return (
    <>
      <PageScroll key={title}>
        {picture && (
          <View aria-hidden style={styles.picture}>
            {picture}
          </View>
        )}
        <Block>
          <Text kind="display" role="heading" aria-live="polite">
            {title}
          </Text>
          {children}
        </Block>
      </PageScroll>
      <Block>
        <View style={styles.actions}>{actions}</View>
      </Block>
    </>
  );
}

export function Point({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.point}>
      <Icon name={icon} tone="link" />
      <Text tone="secondary" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 128, maxHeight: 340, marginHorizontal: SPACE.m, marginBottom: SPACE.s },
  // The main action stays at the foot, so that a double tap never lands on a refusal.
  actions: { flexDirection: 'column-reverse', gap: SPACE.s },
  point: { flexDirection: 'row', gap: SPACE.m },
  words: { flex: 1 },
});
