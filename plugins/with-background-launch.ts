import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const ANCHOR =
  /^ {4}return super\.application\(application, didFinishLaunchingWithOptions: launchOptions\)$/m;
const FACTORY = 'let factory = ExpoReactNativeFactory(';

const START_HOST = `    if application.applicationState == .background {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default()
      )
    }`;

export function addBackgroundLaunch(appDelegate: string): string {
  if (!ANCHOR.test(appDelegate) || !appDelegate.includes(FACTORY))
    throw new Error('AppDelegate.swift has changed shape. Adapt plugins/with-background-launch.ts to it.');
  return CodeGenerator.mergeContents({
    src: appDelegate,
    newSrc: START_HOST,
    anchor: ANCHOR,
    offset: 0,
    tag: 'background-launch',
    comment: '//',
  }).contents;
}

/**
 * Expo's template starts JavaScript when a window connects, and none does when iOS wakes the app for a
 * drive. A window that comes later reuses the host that is started here.
 */
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = addBackgroundLaunch(mod.modResults.contents);
    return mod;
  });

export default withBackgroundLaunch;
