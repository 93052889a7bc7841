import type { screensEn } from './screens.en.ts';

export const screensSv: typeof screensEn = { appName: 'Road Safety Voice Alert' };
