import { iso1A2Code } from '@rapideditor/country-coder';
import type { LonLat } from './geometry.ts';

/** The ISO 3166-1 code of the country at a position, or null on the open sea. Åland is AX, not FI. */
export const countryAt = (position: LonLat): string | null => iso1A2Code(position, { level: 'territory' });
