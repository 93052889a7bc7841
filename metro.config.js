import { getDefaultConfig } from 'expo/metro-config';
import { assertFitForRelease } from './plugins/release-gate.ts';

// Gradle, Xcode and EAS all load this file to bundle a release. No app is made from `expo export`.
if (process.env.NODE_ENV === 'production' && process.argv[2] !== 'export')
  assertFitForRelease(import.meta.dirname, process.env);

const config = getDefaultConfig(import.meta.dirname);
config.resolver.assetExts.push('pack');

export default config;
