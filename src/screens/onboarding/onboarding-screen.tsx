import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../parts/button.tsx';
import { Screen } from '../parts/page.tsx';
import { Text } from '../parts/text.tsx';
import { useChangeSettings } from '../shell/storage.tsx';
import { COLUMN, SPACE, TARGET_DP, usePalette } from '../theme/theme.ts';
import { Card, Point } from './card.tsx';
import { PermissionsCard } from './permissions-card.tsx';
import { CoveragePicture, RoadPicture } from './pictures.tsx';

function WelcomeCard({ onNext }: { onNext: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card
      picture={<RoadPicture />}
      title={t('onboarding.welcome.title')}
      actions={<Button label={t('onboarding.next')} onPress={onNext} />}
    >
      <Text>{t('onboarding.welcome.body')}</Text>
      <Point icon="cellphone-lock" text={t('onboarding.welcome.handsFree')} />
      <Point icon="shield-check-outline" text={t('onboarding.welcome.private')} />
    </Card>
  );
}

function LimitsCard({ onNext }: { onNext: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card
      picture={<CoveragePicture />}
      title={t('onboarding.limits.title')}
      actions={<Button label={t('onboarding.done')} onPress={onNext} />}
    >
      <Text>{t('onboarding.limits.body')}</Text>
      <Point icon="volume-off" text={t('onboarding.limits.silence')} />
      <Point icon="bullhorn-outline" text={t('onboarding.limits.told')} />
      <Point icon="map-outline" text={t('onboarding.limits.where')} />
    </Card>
  );
}

const CARDS = [WelcomeCard, PermissionsCard, LimitsCard];

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const changeSettings = useChangeSettings();
  const [step, setStep] = useState(0);
  const Current = CARDS[step] ?? WelcomeCard;
  const next = (): void =>
    step + 1 < CARDS.length ? setStep(step + 1) : changeSettings({ onboarded: true });
  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.side}>
          {step > 0 && (
            <IconButton icon="arrow-left" label={t('common.back')} onPress={() => setStep(step - 1)} />
          )}
        </View>
        <View
          accessible
          role="img"
          aria-label={t('onboarding.step', { step: step + 1, steps: CARDS.length })}
          style={styles.progress}
        >
          {CARDS.map((_, index) => (
            <View
              key={index}
              style={[styles.dash, { backgroundColor: index <= step ? palette.link : palette.hairline }]}
            />
          ))}
        </View>
        <View style={styles.side} />
      </View>
      <Current onNext={next} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { ...COLUMN, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs },
  side: { width: TARGET_DP, height: TARGET_DP },
  progress: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: SPACE.s },
  dash: { width: SPACE.xl, height: SPACE.xs },
});
