import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Block } from '../parts/page.tsx';
import { ActionRow, Row, Section } from '../parts/rows.tsx';
import { useLocationAccess } from '../problems/concerns.ts';
import { PermissionStrip } from '../problems/problem-plate.tsx';
import { useServices } from '../shell/services.ts';
import { useOpening } from '../shell/toast.tsx';
import { SettingSwitch } from './setting-switch.tsx';

const AUTO_START_OBSTACLES = {
  undetermined: 'locationUnasked',
  denied: 'locationDenied',
  whileUsing: 'whileUsing',
  always: null,
} as const;

export function StartingSection(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices().device;
  const follow = useOpening();
  const obstacle = AUTO_START_OBSTACLES[useLocationAccess()];
  return (
    <Section title={t('settings.starting')}>
      <SettingSwitch
        name="autoStart"
        title={t('settings.autoStart')}
        detail={t(obstacle ? 'settings.autoStartNeeds' : 'settings.autoStartDetail')}
        disabled={obstacle !== null}
      />
      {obstacle && (
        <Block>
          <PermissionStrip key={obstacle} concern={obstacle} />
        </Block>
      )}
      <SettingSwitch
        name="startOnOpen"
        title={t('settings.startOnOpen')}
        detail={t('settings.startOnOpenDetail')}
      />
      <Row
        title={t('settings.byVoice')}
        detail={t(Platform.OS === 'ios' ? 'settings.byVoiceIos' : 'settings.byVoiceAndroid')}
      />
      {/* An iPhone has no battery setting for each app. */}
      {Platform.OS !== 'ios' && (
        <ActionRow
          title={t('settings.battery')}
          detail={t('settings.batteryDetail')}
          icon="open-in-new"
          onPress={() => follow(permissions.openSystemSettings('battery'))}
        />
      )}
    </Section>
  );
}
