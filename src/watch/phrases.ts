import type { Sighting } from '../ahead/outlook.ts';
import type { Hazard } from '../hazards/hazard.ts';
import type { Language } from '../i18n/language.ts';
import { translations } from '../i18n/translations.ts';
import type { Notice, Phrase } from './watch.ts';

export type Inaudible = 'noVoice' | 'voiceFailed' | 'volumeLow';

/** No finer than a driver can use. */
export function roundedM(distanceM: number): number {
  const stepM = distanceM < 200 ? 50 : 100;
  return Math.round(distanceM / stepM) * stepM;
}

/** What the voice and the screens call a hazard. */
export function hazardName({ type, evidence }: Hazard, language: Language): string {
  const t = translations.getFixedT(language, 'speech');
  if (evidence.kind === 'official')
    return t('official', { issuer: evidence.issuer, label: evidence.label[language] });
  if (evidence.kind === 'station') return t('atStation', { station: evidence.stationName });
  return evidence.kind === 'bridge' ? t('onBridge') : t(`hazard.${type}.${evidence.kind}`);
}

function warningText({ hazard, distanceM }: Sighting, language: Language): string {
  const t = translations.getFixedT(language, 'speech');
  const what = hazardName(hazard, language);
  if (hazard.evidence.kind === 'official') return `${what}.`;
  const metres = roundedM(distanceM);
  if (metres === 0) return t('here', { what });
  if (metres < 1000) return t('inMetres', { what, metres });
  return metres === 1000
    ? t('inOneKilometre', { what })
    : t('inKilometres', { what, kilometres: metres / 1000 });
}

export const warningPhrase = (sighting: Sighting, language: Language): Phrase => ({
  kind: 'warning',
  text: warningText(sighting, language),
  hazard: sighting.hazard,
  distanceM: sighting.distanceM,
});

export const noticePhrase = (notice: Notice, language: Language): Phrase => ({
  kind: 'notice',
  text: translations.getFixedT(language, 'speech')(`notice.${notice}`),
  notice,
});

export const inaudibleText = (reason: Inaudible, language: Language): string =>
  translations.getFixedT(language, 'speech')(`inaudible.${reason}`);
