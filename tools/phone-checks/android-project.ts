import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { difference, partition, uniq } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { phoneTexts } from '../../src/phone/texts.ts';
import { assertHolds } from './assert-holds.ts';
import { APP_ID, type ProjectCopy } from './project-copy.ts';

const PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const RESOURCES = 'android/app/src/main/res';

type XmlElement = { $: Record<string, string | undefined> } & Record<string, unknown>;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributesGroupName: '$',
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

const readXml = (path: string): XmlElement => parser.parse(readFileSync(path, 'utf8'), true) as XmlElement;

const select = (roots: XmlElement[], path: string): XmlElement[] =>
  path
    .split('/')
    .reduce((found, tag) => found.flatMap((element) => (element[tag] ?? []) as XmlElement[]), roots);

const values = (elements: XmlElement[], attribute: string): unknown[] =>
  elements.map(({ $ }) => $[attribute]);

const named = (elements: XmlElement[], name: unknown): XmlElement[] =>
  elements.filter(({ $ }) => $.name === name);

/** The app's manifest and those of its npm packages. Gradle also merges in those of libraries that it downloads. */
function readManifests(project: ProjectCopy): XmlElement[] {
  const ask = (command: string): unknown =>
    JSON.parse(project.run(`expo-modules-autolinking ${command} --platform android --json`));
  const { modules } = ask('resolve') as { modules: { projects?: { sourceDir: string }[] }[] };
  const { dependencies } = ask('react-native-config') as {
    dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
  };
  const libraries = [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return [project.path('android/app'), ...libraries.map(({ sourceDir }) => sourceDir)]
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map(readXml);
}

function checkPrivacy(manifests: XmlElement[]): void {
  const [removed, asked] = partition(
    select(manifests, 'manifest/uses-permission'),
    ({ $ }) => $.node === 'remove',
  );
  assert.deepEqual(uniq(difference(values(asked, 'name'), values(removed, 'name'))).sort(), PERMISSIONS);
  const applications = select(manifests, 'manifest/application');
  assert(applications[0]?.$.allowBackup === 'false', 'backups are allowed');
  const [autoInit] = named(select(applications, 'meta-data'), 'firebase_messaging_auto_init_enabled');
  assert(autoInit?.$.value === 'false', 'Firebase would register for push');
}

function checkShortcut(project: ProjectCopy, manifests: XmlElement[]): void {
  const activities = select(manifests, 'manifest/application/activity');
  const declared = named(select(named(activities, '.MainActivity'), 'meta-data'), 'android.app.shortcuts');
  assert.deepEqual(values(declared, 'resource'), ['@xml/shortcuts']);

  const shortcuts = select([readXml(project.path(RESOURCES, 'xml/shortcuts.xml'))], 'shortcuts');
  assert.deepEqual(values(select(shortcuts, 'capability'), 'name'), ['actions.intent.OPEN_APP_FEATURE']);
  const [intent] = select(shortcuts, 'shortcut/intent');
  assert.equal(intent?.$.targetPackage, APP_ID);
  const target = named(activities, intent.$.targetClass);
  assert(target.length === 1, 'no manifest declares the activity that the shortcut opens');
  assert(
    select(target, 'intent-filter').length === 0,
    'a link could reach the activity that starts the watch',
  );

  const defaults = select([readXml(project.path(RESOURCES, 'values/shortcuts.xml'))], 'resources');
  assert.deepEqual(values(select(defaults, 'string'), 'name'), ['start_watch']);
  assert.deepEqual(values(select(defaults, 'string-array'), 'name'), ['watch_feature_names']);
  for (const [language, { appName, startWatch }] of Object.entries(phoneTexts)) {
    const file = `${RESOURCES}/values-b+${language}/strings.xml`;
    assertHolds(file, project.read(file), [`"app_name">${appName}<`, `"start_watch">${startWatch}<`]);
  }
}

export function checkAndroidProject(project: ProjectCopy): string {
  project.run('expo prebuild --platform android --no-install');
  const manifests = readManifests(project);
  checkPrivacy(manifests);
  checkShortcut(project, manifests);
  assertHolds('gradle.properties', project.read('android/gradle.properties'), ['android.minSdkVersion=26']);
  return `${PERMISSIONS.length} permissions, no backup or push, and the shortcut in both languages`;
}
