import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SWITCHABLE_TYPES } from '../../watch/settings.ts';
import { DeleteRow } from '../parts/delete-row.tsx';
import { Dialog } from '../parts/dialog.tsx';
import { HazardSign } from '../parts/hazard-sign.tsx';
import { Block, Page, PageScroll } from '../parts/page.tsx';
import { Section, SwitchRow } from '../parts/rows.tsx';
import { Text } from '../parts/text.tsx';
import { PrivacyLink } from '../privacy/privacy-link.tsx';
import { useBannerConcern } from '../problems/concerns.ts';
import { PermissionStrip } from '../problems/problem-plate.tsx';
import { useServices, useSetting } from '../shell/services.ts';
import { useChangeSettings, useSave } from '../shell/storage.tsx';
import { useToast } from '../shell/toast.tsx';
import { SettingSwitch } from './setting-switch.tsx';
import { StartingSection } from './starting-section.tsx';
import { VoiceSection } from './voice-section.tsx';

function WarningsSection(): ReactNode {
  const { t } = useTranslation();
  const enabledTypes = useSetting('enabledTypes');
  const changeSettings = useChangeSettings();
  return (
    <Section title={t('settings.warnings')}>
      {SWITCHABLE_TYPES.map((type) => (
        <SwitchRow
          key={type}
          title={t(`hazard.${type}`)}
          detail={t(`settings.hazard.${type}`)}
          left={<HazardSign type={type} />}
          value={enabledTypes.includes(type)}
          onChange={() => changeSettings({ enabledTypes: xor(enabledTypes, [type]) })}
        />
      ))}
      <SettingSwitch
        name="camerasOn"
        title={t('hazard.camera')}
        detail={t('settings.hazard.camera')}
        left={<HazardSign type="camera" />}
      />
    </Section>
  );
}

function DrivingSection(): ReactNode {
  const { t } = useTranslation();
  const { roads } = useServices();
  const bannerConcern = useBannerConcern();
  return (
    <Section title={t('settings.whileDriving')}>
      {roads && <SettingSwitch name="mapOn" title={t('settings.map')} detail={t('settings.mapDetail')} />}
      <SettingSwitch name="bannerOn" title={t('settings.banner')} detail={t('settings.bannerDetail')} />
      {bannerConcern && (
        <Block>
          <PermissionStrip concern={bannerConcern} />
        </Block>
      )}
    </Section>
  );
}

function BetaSection(): ReactNode {
  const { t } = useTranslation();
  const betaOn = useSetting('betaOn');
  const changeSettings = useChangeSettings();
  const [asking, setAsking] = useState(false);
  return (
    <Section title={t('settings.feedback')}>
      <SwitchRow
        title={t('settings.beta')}
        detail={t('settings.betaDetail')}
        value={betaOn}
        onChange={(on) => (on ? setAsking(true) : changeSettings({ betaOn: false }))}
      />
      <Dialog
        open={asking}
        title={t('settings.betaQuestion')}
        confirmLabel={t('settings.confirm')}
        onConfirm={() => changeSettings({ betaOn: true })}
        onClose={() => setAsking(false)}
      >
        {t('settings.betaExplanation', { returnObjects: true }).map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </Dialog>
    </Section>
  );
}

function DataSection(): ReactNode {
  const { t } = useTranslation();
  const { trips } = useServices();
  const save = useSave();
  const toast = useToast();
  return (
    <Section title={t('settings.yourData')}>
      <PrivacyLink />
      <DeleteRow
        title={t('settings.deleteAll')}
        question={t('settings.deleteAllQuestion')}
        consequence={t('settings.deleteAllBody')}
        onDelete={() => save(trips.deleteAll(), () => toast(t('settings.deletedAll')))}
      />
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.title')}>
      <PageScroll>
        <WarningsSection />
        <VoiceSection />
        <StartingSection />
        <DrivingSection />
        <BetaSection />
        <DataSection />
      </PageScroll>
    </Page>
  );
}
