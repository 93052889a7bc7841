import type { LonLat } from '../geo/geometry.ts';
import type { Language } from '../i18n/language.ts';

/** In the order in which they are spoken when several are due. */
export const HAZARD_TYPES = ['accident', 'slippery', 'animal', 'freezeRisk', 'camera'] as const;
export type HazardType = (typeof HAZARD_TYPES)[number];

type HazardSource = 'roadAuthority' | 'weather' | 'neighbourAgency';

/** GeoJSON: a point, a stretch of road, or an area. */
export type HazardGeometry =
  | { type: 'Point'; coordinates: LonLat }
  | { type: 'MultiLineString'; coordinates: LonLat[][] }
  | { type: 'MultiPolygon'; coordinates: LonLat[][][] };

/** What is known about a hazard, which decides how it is worded. */
export type Evidence =
  | { kind: 'reported' }
  | { kind: 'risk' }
  | { kind: 'station'; stationName: string }
  | { kind: 'bridge' }
  /** A warning that must be given in its issuer's own words. */
  | { kind: 'official'; issuer: string; label: Record<Language, string>; text: Record<Language, string> };

/** Immutable: a changed hazard is a new object, so an unchanged one is known by identity. */
export interface Hazard {
  /** Unique across providers, stable between refreshes, and holding the provider's own id. */
  readonly id: string;
  readonly type: HazardType;
  readonly geometry: HazardGeometry;
  /** As `parseRoadNumbers` spells it. */
  readonly roadNumber: string | null;
  /** The heading of the traffic concerned. Null applies both ways. */
  readonly bearingDeg: number | null;
  /** 3 is the worst. */
  readonly severity: 1 | 2 | 3;
  readonly evidence: Evidence;
  /** The provider's free text: shown, never spoken. */
  readonly description: string;
  readonly validFromMs: number | null;
  readonly validToMs: number | null;
  readonly source: HazardSource;
  readonly stationId: string | null;
}

/** A road-weather station and its latest reading. Immutable, like a hazard. */
export interface Station {
  /** Unique across providers. */
  readonly id: string;
  /** Fit to be spoken. */
  readonly name: string;
  readonly position: LonLat;
  readonly roadNumber: string | null;
  readonly roadTempC: number | null;
  readonly airTempC: number | null;
  readonly dewPointC: number | null;
  /** The station itself reports ice, frost, snow on the road, or freezing rain. */
  readonly iceReported: boolean;
  readonly precipitating: boolean;
  readonly measuredAtMs: number;
  readonly source: HazardSource;
}

/** The provider's own text, in the reader's language where the provider has it. */
export const providerText = ({ evidence, description }: Hazard, language: Language): string =>
  evidence.kind === 'official' ? evidence.text[language] : description;
