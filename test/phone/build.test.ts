import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { assertFitForRelease } from '../../plugins/release-gate.ts';
import { addBackgroundLaunch } from '../../plugins/with-background-launch.ts';
import { readBuildSettings } from '../../src/build-settings.ts';
import { assertParses } from '../../tools/phone-checks/native-syntax.ts';
import { buildPack } from '../../tools/roads/build-pack.ts';
import { WayCollector } from '../../tools/roads/extract.ts';
import { gridPointAt } from '../../tools/roads/road.ts';

const read = (path) => readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8');
const KOTLIN = 'modules/watch-support/android/src/main/java/expo/modules/watchsupport/WatchSupportModule.kt';
const SWIFT = 'modules/watch-support/ios/WatchSupportModule.swift';

describe('build settings', () => {
  test('blanks are unset, spaces are trimmed, and nothing else in the environment reaches the app', () => {
    const settings = readBuildSettings({
      TRAFIKVERKET_KEY: ' abc123\r',
      FEEDBACK_URL: '',
      DATABASE_URL: 'postgres://x',
    });
    expect(JSON.parse(JSON.stringify(settings))).toEqual({
      TRAFIKVERKET_KEY: 'abc123',
      APP_ID: 'org.example.roadalert',
      APP_STORE_URL: 'https://apps.apple.com/se/',
    });
  });

  test('plain HTTP may reach this machine', () => {
    const FEEDBACK_URL = 'http://localhost:3000/feedback';
    expect(readBuildSettings({ FEEDBACK_URL })).toMatchObject({ FEEDBACK_URL });
  });

  test.each([
    ['TRAFIKVERKET_KEY', '<your key>'],
    ['TRAFIKVERKET_URL', 'api.example.org/data.json'],
    ['FEEDBACK_URL', 'ftp://example.org'],
    ['FEEDBACK_URL', 'http://localhost.example.org/feedback'],
    ['APP_ID', 'road-alert'],
  ])('a bad %s is named', (name, value) => {
    expect(() => readBuildSettings({ [name]: value })).toThrow(`${name} must`);
  });
});

describe('a release', () => {
  function packOf(invented) {
    const ways = new WayCollector();
    ways.add({ highway: 'primary', ref: '56' }, [0, 1]);
    return buildPack([ways.toExtract((node) => gridPointAt([16, 60 + node / 10]))], { invented }).bytes;
  }

  function release(pack, settings = {}) {
    const root = mkdtempSync(join(tmpdir(), 'release-'));
    onTestFinished(() => rmSync(root, { recursive: true }));
    mkdirSync(join(root, 'assets'));
    if (pack) writeFileSync(join(root, 'assets/roads.pack'), pack);
    return () => assertFitForRelease(root, { TRAFIKVERKET_KEY: 'key', ...settings });
  }

  test('goes ahead with a pack from a map and a key', () => {
    expect(release(packOf(false), { FEEDBACK_URL: 'https://example.org/feedback' })).not.toThrow();
  });

  test.each([
    ['missing', null],
    ['invented', packOf(true)],
    ['damaged', 'not a pack'],
  ])('is refused if the pack is %s', (fault, pack) => {
    expect(release(pack)).toThrow(new RegExp(`${fault}.*npm run roads`));
  });

  test.each([
    ['TRAFIKVERKET_KEY', ''],
    ['TRAFIKVERKET_URL', 'http://example.org/data.json'],
    ['FEEDBACK_URL', 'http://localhost:3000/feedback'],
  ])('is refused with %s=%s', (name, value) => {
    expect(release(packOf(false), { [name]: value })).toThrow(name);
  });

  test('uploads to EAS all that git keeps, and the road pack', () => {
    const patterns = (file) => read(file).match(/^[^#\n].*/gm);
    expect([...patterns('.easignore'), '/assets/roads.pack'].sort()).toEqual(patterns('.gitignore').sort());
  });
});

describe('the background launch plugin', () => {
  const factory = '    let factory = ExpoReactNativeFactory(delegate: delegate)\n';
  const finish = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)\n';

  test('starts React Native once, however often it is run', () => {
    const patched = addBackgroundLaunch(factory + finish);
    expect(patched).toMatch(/let factory.*initializeReactHost.*return super/s);
    expect(addBackgroundLaunch(patched)).toBe(patched);
  });

  test.each([factory, finish])('throws if the template has changed', (template) => {
    expect(() => addBackgroundLaunch(template)).toThrow('AppDelegate.swift has changed shape');
  });
});

describe('native code', () => {
  const namesIn = (source, pattern) => [...source.matchAll(pattern)].map(([, name]) => name).sort();

  test('has each function that TypeScript declares for its system', () => {
    const declarations = read('modules/watch-support/index.ts');
    const declared = { [KOTLIN]: declarations, [SWIFT]: declarations.split('interface AndroidFunctions')[0] };
    for (const [file, types] of Object.entries(declared)) {
      expect(namesIn(types, /^ {2}(\w+)\(/gm)).toContain('takeAudio');
      expect(namesIn(read(file), /AsyncFunction\("(\w+)"/g)).toEqual(
        namesIn(types, /^ {2}(\w+)\(.*\): Promise/gm),
      );
      expect(namesIn(read(file), / Function\("(\w+)"/g)).toEqual(
        namesIn(types, /^ {2}(\w+)\(.*\): (?!Promise)/gm),
      );
    }
  });

  test.each([KOTLIN, SWIFT])('with a brace or a bracket missing fails the syntax check', (file) => {
    const source = read(file);
    expect(() => assertParses(file, source)).not.toThrow();
    expect(() => assertParses(file, source.replace(/}\n$/, '\n'))).toThrow('syntax error');
    expect(() => assertParses(file, source.replace('"WatchSupport")', '"WatchSupport"'))).toThrow(
      'syntax error',
    );
  });
});
