export const screensEn = { appName: 'Road Safety Voice Alert' };
