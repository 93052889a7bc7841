import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { phoneTexts } from '../src/phone/texts.ts';

const SHORTCUTS = 'android.app.shortcuts';

// The assistant uses the shortcut when it hears one of the feature's names, and otherwise just opens the app.
const shortcutsXml = (appId: string): string => `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <shortcut-fulfillment>
      <parameter android:name="feature" />
    </shortcut-fulfillment>
    <intent
      android:action="android.intent.action.VIEW"
      android:targetPackage="${appId}"
      android:targetClass="${appId}.MainActivity" />
  </capability>
  <shortcut
    android:shortcutId="start_watch"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/start_watch">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetPackage="${appId}"
      android:targetClass="expo.modules.watchsupport.StartWatchActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/watch_feature_names" />
    </capability-binding>
  </shortcut>
</shortcuts>
`;

// App Actions know no Swedish. The label's translation is in app.config.ts.
const VALUES_XML = `<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="start_watch">${phoneTexts.en.startWatch}</string>
  <string-array name="watch_feature_names" translatable="false">
    <item>the watch</item>
    <item>watch</item>
    <item>warnings</item>
  </string-array>
</resources>
`;

const withResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const appId = AndroidConfig.Package.getPackage(mod);
      if (!appId) throw new Error('The shortcut needs android.package.');
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      await mkdir(join(resources, 'xml'), { recursive: true });
      await writeFile(join(resources, 'xml/shortcuts.xml'), shortcutsXml(appId));
      await writeFile(join(resources, 'values/shortcuts.xml'), VALUES_XML);
      return mod;
    },
  ]);

/** "Start the watch" on the app's icon and for the assistant. */
const withAndroidShortcut: ConfigPlugin = (config) =>
  withAndroidManifest(withResources(config), (mod) => {
    const activity: AndroidConfig.Manifest.ManifestActivity & {
      'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
    } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const others = activity['meta-data']?.filter(({ $ }) => $['android:name'] !== SHORTCUTS) ?? [];
    activity['meta-data'] = [
      ...others,
      { $: { 'android:name': SHORTCUTS, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });

export default withAndroidShortcut;
