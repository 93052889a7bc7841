import Constants from 'expo-constants';
import { readBuildSettings } from '../build-settings.ts';

/** The settings that app.config.ts put into this build. */
export const buildSettings = readBuildSettings(Constants.expoConfig?.extra);
