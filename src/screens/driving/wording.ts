import type { TFunction } from 'i18next';

export function distanceParts(roundedM: number, t: TFunction): { figure: string; unit: string } {
  if (roundedM === 0) return { figure: t('driving.here'), unit: '' };
  if (roundedM < 1000) return { figure: String(roundedM), unit: ' m' };
  return { figure: t('common.number', { value: roundedM / 1000, minimumFractionDigits: 1 }), unit: ' km' };
}
