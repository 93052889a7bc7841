import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Screen } from '../parts/page.tsx';
import { LaneLine } from '../parts/plate.tsx';
import { StopButton } from '../parts/watch-button.tsx';
import { useProblems } from '../problems/concerns.ts';
import { ProblemPlate } from '../problems/problem-plate.tsx';
import { useAppSize } from '../shell/look.tsx';
import { useServices, useSetting } from '../shell/services.ts';
import { SPACE, THEMES } from '../theme/theme.ts';
import { HazardList } from './hazard-list.tsx';
import { LastWarning } from './last-warning.tsx';
import { MapPreview } from './map-preview.tsx';
import { NextHazard } from './next-hazard.tsx';
import { TopBar } from './top-bar.tsx';

/** A phone in a holder stays lit, until its owner locks it. */
function WhileInView(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <StatusBar style="light" />;
}

export function DrivingScreen(): ReactNode {
  const { roads } = useServices();
  const { width, height } = useAppSize();
  const landscape = width > height;
  const focused = useIsFocused();
  const problems = useProblems();
  const map = useSetting('mapOn') && roads ? <MapPreview roads={roads} paused={!focused} /> : null;
  return (
    <ThemeProvider theme={THEMES.night}>
      <Screen>
        {focused && <WhileInView />}
        <View style={[styles.fill, landscape && styles.sideBySide]}>
          <View style={styles.readout}>
            <TopBar />
            <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
              <NextHazard withText={map !== null} />
              {problems.map((problem) => (
                <ProblemPlate key={problem} concern={problem} />
              ))}
              {(!landscape && map) || <LaneLine />}
              <LastWarning />
              {(!landscape || map) && <HazardList underMap={map !== null} />}
            </ScrollView>
          </View>
          <View style={[styles.controls, landscape && styles.fill]}>
            {landscape &&
              (map ?? (
                <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
                  <HazardList underMap={false} />
                </ScrollView>
              ))}
            <StopButton />
          </View>
        </View>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The larger share in landscape, so that the distance fits on one line on the smallest phones.
  readout: { flex: 1.5 },
  sideBySide: { flexDirection: 'row' },
  content: { flexGrow: 1, paddingHorizontal: SPACE.m, gap: SPACE.m },
  list: { gap: SPACE.m },
  controls: { padding: SPACE.m, gap: SPACE.m },
});
