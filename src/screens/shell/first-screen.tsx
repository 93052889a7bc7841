import type { ReactNode } from 'react';
import { HomeScreen } from '../home/home-screen.tsx';
import { OnboardingScreen } from '../onboarding/onboarding-screen.tsx';
import { useSetting, useStatus } from './services.ts';

export function FirstScreen(): ReactNode {
  const onboarded = useSetting('onboarded');
  // A running watch must always have its Stop button, so a trip comes before onboarding.
  const onTrip = useStatus(({ trip }) => trip !== null);
  return onboarded || onTrip ? <HomeScreen /> : <OnboardingScreen />;
}
