import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../parts/button.tsx';
import { Dialog } from '../parts/dialog.tsx';
import { Text } from '../parts/text.tsx';
import { useServices } from '../shell/services.ts';
import { useOpening, useToast } from '../shell/toast.tsx';
import type { Concern } from './concerns.ts';

const REMEDIES = {
  locationUnasked: 'allowLocation',
  locationDenied: 'appSettings',
  locationOff: 'locationSettings',
  locationApproximate: 'appSettings',
  locationFailed: 'appSettings',
  gpsLost: 'locationSettings',
  noVoice: 'voiceSettings',
  voiceFailed: 'testVoice',
  volumeLow: 'testVoice',
  updateApp: 'update',
  noSource: 'coverage',
  dataRefused: 'sources',
  dataUnavailable: 'refresh',
  dataOutOfDate: 'refresh',
  dataIncomplete: 'sources',
  voiceFallback: 'voiceSettings',
  roadMapDamaged: 'update',
  storageTooNew: 'update',
  storageFailed: 'appSettings',
  tripInterrupted: 'batterySettings',
  whileUsing: 'offerAlways',
  notificationsUnasked: 'allowNotifications',
  notificationsDenied: 'appSettings',
  nothingChosen: 'chooseWarnings',
} as const satisfies Record<Concern, string>;

type Remedy = (typeof REMEDIES)[Concern];

/** Does what solves a concern, or leads to where it can be done. */
export function RemedyButton({ concern }: { concern: Concern }): ReactNode {
  const { t } = useTranslation();
  const { watch, device } = useServices();
  const { permissions } = device;
  const router = useRouter();
  const toast = useToast();
  const follow = useOpening();
  // A phone asks for "Always" only once, and does not tell us when it has stopped asking.
  const [askedInVain, setAskedInVain] = useState(false);
  const [offering, setOffering] = useState(false);
  const remedy = askedInVain ? 'appSettings' : REMEDIES[concern];

  const actions: Record<Remedy, () => void | Promise<void>> = {
    allowLocation: () => permissions.request('whileUsing'),
    offerAlways: () => setOffering(true),
    allowNotifications: () => permissions.request('notifications'),
    appSettings: () => permissions.openSystemSettings('app'),
    locationSettings: () => permissions.openSystemSettings('location'),
    voiceSettings: () => permissions.openSystemSettings('voice'),
    batterySettings: () => permissions.openSystemSettings('battery'),
    update: () => permissions.openSystemSettings('store'),
    testVoice: async () => toast(t(`voiceTest.${await watch.testVoice()}`)),
    refresh() {
      watch.refresh();
      toast(t(device.online.get() ? 'problems.tryingAgain' : 'problems.stillOffline'));
    },
    sources: () => router.navigate('/privacy'),
    coverage: () => router.navigate('/about'),
    chooseWarnings: () => router.navigate('/settings'),
  };
  const act = async (): Promise<void> => actions[remedy]();

  return (
    <>
      <Button mode="outlined" label={t(`problems.remedy.${remedy}`)} onPress={() => follow(act())} />
      {concern === 'whileUsing' && (
        <Dialog
          open={offering}
          title={t('onboarding.permissions.always.title')}
          confirmLabel={t('onboarding.permissions.always.allow')}
          onConfirm={() => follow(permissions.request('always').then(() => setAskedInVain(true)))}
          onClose={() => setOffering(false)}
        >
          <Text>{t('onboarding.permissions.always.body')}</Text>
        </Dialog>
      )}
    </>
  );
}
