// dev/start.ts sets these. Expo fills in only variables that are spelled out in full.
export const devSettings = {
  trafikverketKey: process.env.EXPO_PUBLIC_TRAFIKVERKET_KEY || undefined,
  trafikverketUrl: process.env.EXPO_PUBLIC_TRAFIKVERKET_URL || undefined,
  hasFeedbackServer: Boolean(process.env.EXPO_PUBLIC_FEEDBACK_URL),
};

/** Real and invented road data each get an installation, so that neither is cached as the other. */
export const INSTALLATION = devSettings.trafikverketKey ? 'simulator-real-data' : 'simulator';
