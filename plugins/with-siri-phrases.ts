import { join } from 'node:path';
import { mapValues } from 'es-toolkit';
import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';
import { LANGUAGES } from '../src/i18n/language.ts';
import { phoneTexts } from '../src/phone/texts.ts';

const english = phoneTexts.en.siriPhrases;

/** Siri reads its phrases from a table of their own, which Expo's `locales` does not write. */
const withSiriPhrases: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    const { projectRoot } = mod.modRequest;
    const project = mod.modResults as { addKnownRegion(language: string): void };
    for (const language of LANGUAGES) project.addKnownRegion(language);
    await IOSConfig.Locales.writeStringsFile({
      project,
      projectName: IOSConfig.XcodeUtils.getProjectName(projectRoot),
      supportingDirectory: join(IOSConfig.Paths.getSourceRoot(projectRoot), 'Supporting'),
      fileName: 'AppShortcuts.strings',
      localesMap: mapValues(phoneTexts, ({ siriPhrases }) => ({
        [english.full]: siriPhrases.full,
        [english.short]: siriPhrases.short,
      })),
    });
    return mod;
  });

export default withSiriPhrases;
