import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Block } from '../parts/page.tsx';
import { ActionRow, Section } from '../parts/rows.tsx';
import { useProblems } from '../problems/concerns.ts';
import { ProblemPlate } from '../problems/problem-plate.tsx';
import { useServices } from '../shell/services.ts';
import { SettingSwitch } from './setting-switch.tsx';

export function VoiceSection(): ReactNode {
  const { t } = useTranslation();
  const { watch } = useServices();
  const test = useMutation({ mutationFn: () => watch.testVoice() });
  const progress = test.isPending ? 'speaking' : test.data;
  const problem = useProblems().find(
    (found) => found === 'noVoice' || found === 'voiceFallback' || found === 'volumeLow',
  );
  return (
    <Section title={t('settings.voice')}>
      <SettingSwitch name="volumeBoost" title={t('settings.boost')} detail={t('settings.boostDetail')} />
      <View aria-live="polite">
        <ActionRow
          title={t('settings.testVoice')}
          detail={progress ? t(`voiceTest.${progress}`) : t('settings.testVoiceDetail')}
          tone="link"
          icon={test.isPending ? 'volume-high' : 'play-circle-outline'}
          onPress={() => test.isPending || test.mutate()}
        />
      </View>
      {problem && (
        <Block>
          <ProblemPlate concern={problem} />
        </Block>
      )}
    </Section>
  );
}
