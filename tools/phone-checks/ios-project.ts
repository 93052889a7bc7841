import assert from 'node:assert/strict';
import { parse } from 'plist';
import { phoneTexts } from '../../src/phone/texts.ts';
import { assertHolds } from './assert-holds.ts';
import { assertParses } from './native-syntax.ts';
import type { ProjectCopy } from './project-copy.ts';

const APP = 'ios/RoadAlert';

function checkDeclarations(project: ProjectCopy): void {
  const readPlist = (file: string): Record<string, unknown> =>
    parse(project.read(`${APP}/${file}`)) as Record<string, unknown>;
  const info = readPlist('Info.plist');
  assert.deepEqual(info.UIBackgroundModes, ['audio', 'location']);
  assert.deepEqual(
    Object.keys(info).filter((key) => key.includes('UsageDescription')),
    ['NSLocationAlwaysAndWhenInUseUsageDescription', 'NSLocationWhenInUseUsageDescription'],
  );
  // No push, and no file protection that would shut the database while the phone is locked.
  assert.deepEqual(Object.keys(readPlist('RoadAlert.entitlements')), [
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
  assert(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking === false, 'tracking is not declared off');
}

function checkTexts(project: ProjectCopy): void {
  const xcodeProject = project.read(`${APP}.xcodeproj/project.pbxproj`);
  assertHolds('The Xcode project', xcodeProject, [
    'path = ../app-intents;',
    'PrivacyInfo.xcprivacy in Resources',
  ]);
  const { siriPhrases, startWatch } = phoneTexts.en;
  assertHolds(
    'AppShortcuts.swift',
    project.read('app-intents/AppShortcuts.swift').replaceAll('\\(.applicationName)', '${applicationName}'),
    [startWatch, ...Object.values(siriPhrases)].map((text) => `"${text}"`),
  );
  for (const [language, texts] of Object.entries(phoneTexts)) {
    const tables = {
      InfoPlist: [texts.appName, texts.whileUsingPurpose, texts.alwaysPurpose],
      Localizable: [texts.startWatch],
      AppShortcuts: Object.values(texts.siriPhrases),
    };
    for (const [table, translations] of Object.entries(tables)) {
      const file = `${language}.lproj/${table}.strings`;
      const entries = translations.map((text) => `= "${text}";`);
      assertHolds(file, project.read(`${APP}/Supporting/${file}`), entries);
      assertHolds('The Xcode project', xcodeProject, [file]);
    }
  }
}

export function checkIosProject(project: ProjectCopy): string {
  project.run('expo prebuild --platform ios --no-install');
  checkDeclarations(project);
  checkTexts(project);
  const appDelegate = project.read(`${APP}/AppDelegate.swift`);
  assertHolds('AppDelegate.swift', appDelegate, ['initializeReactHost(']);
  assertParses('AppDelegate.swift', appDelegate);
  return 'background launch, no push, and the permission texts and Siri phrases in both languages';
}
