import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../parts/icon.tsx';
import { Plate } from '../parts/plate.tsx';
import { Text } from '../parts/text.tsx';
import { CORNER_DP, SPACE, usePalette } from '../theme/theme.ts';
import type { Concern } from './concerns.ts';
import { RemedyButton } from './remedy-button.tsx';

export function WarningPlate({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Plate colour="yellow" style={styles.plate}>
      <View style={styles.heading}>
        <Icon name="alert" />
        <Text kind="label" role="alert" aria-live="polite" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </Plate>
  );
}

export function ProblemPlate({ concern }: { concern: Concern }): ReactNode {
  const { t } = useTranslation();
  return (
    <WarningPlate title={t(`problems.${concern}.title`)}>
      <Text kind="detail">{t(`problems.${concern}.body`)}</Text>
      <RemedyButton concern={concern} />
    </WarningPlate>
  );
}

/** Quieter than a plate, for a permission without which warnings are still spoken. */
export function PermissionStrip({ concern }: { concern: Concern }): ReactNode {
  const { t } = useTranslation();
  const { surface, sign } = usePalette();
  return (
    <View style={[styles.plate, styles.strip, { backgroundColor: surface, borderColor: sign.yellow }]}>
      <View style={styles.words}>
        <Text kind="label">{t(`problems.${concern}.title`)}</Text>
        <Text kind="detail" tone="secondary">
          {t(`problems.${concern}.body`)}
        </Text>
      </View>
      <RemedyButton concern={concern} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { padding: SPACE.s + SPACE.xs, gap: SPACE.s },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderWidth: 3,
    borderRadius: CORNER_DP,
  },
  words: { flexGrow: 1, flexBasis: '60%' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  title: { flex: 1 },
});
