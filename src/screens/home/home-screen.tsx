import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../parts/logo.tsx';
import { Block, PageScroll, Screen } from '../parts/page.tsx';
import { Text } from '../parts/text.tsx';
import { StartButton, StopButton } from '../parts/watch-button.tsx';
import { useBannerConcern, useLocationAccess, useProblems } from '../problems/concerns.ts';
import { PermissionStrip, ProblemPlate } from '../problems/problem-plate.tsx';
import { useStatus } from '../shell/services.ts';
import { SPACE } from '../theme/theme.ts';
import { DirectionSign } from './direction-sign.tsx';
import { StatePlate } from './state-plate.tsx';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const onTrip = useStatus(({ trip }) => trip !== null);
  const problems = useProblems();
  const locationAccess = useLocationAccess();
  const bannerConcern = useBannerConcern();
  return (
    <Screen>
      <PageScroll>
        <Block>
          <View style={styles.masthead}>
            <Logo size={36} />
            <Text kind="label" role="heading" style={styles.name}>
              {t('appName')}
            </Text>
          </View>
          {/* First, so that a small phone shows a problem and its button without scrolling. */}
          {problems.map((problem) => (
            <ProblemPlate key={problem} concern={problem} />
          ))}
          <StatePlate />
          <DirectionSign onTrip={onTrip} />
          {locationAccess === 'whileUsing' && <PermissionStrip concern="whileUsing" />}
          {bannerConcern && <PermissionStrip concern={bannerConcern} />}
        </Block>
      </PageScroll>
      <Block>{onTrip ? <StopButton /> : <StartButton />}</Block>
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  name: { flex: 1 },
});
