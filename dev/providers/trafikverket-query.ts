// The part of Trafikverket's query language that the stand-in understands. It refuses the rest.
import { wktToGeoJSON } from 'betterknown';
import { attempt, isPlainObject } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { Box } from '../../src/geo/geometry.ts';
import { peek } from '../../src/sources/values.ts';
import { isInside, verticesOf, type WireRecord } from './wire.ts';

const comparison = z.strictObject({ name: z.string(), value: z.string() });

const inBox = z.strictObject({
  name: z.string(),
  shape: z.literal('box'),
  value: z
    .string()
    .regex(/^\S+ \S+, \S+ \S+$/)
    .transform((text) => text.split(/,? /).map(Number) as Box)
    .refine(([west, south, east, north]) => west < east && south < north),
});

const conditions = z.strictObject({
  EQ: z.array(comparison).default([]),
  IN: z.array(comparison).default([]),
  WITHIN: z.array(inBox).default([]),
  INTERSECTS: z.array(inBox).default([]),
});
type Conditions = z.infer<typeof conditions>;

const query = z
  .strictObject({
    objecttype: z.string(),
    namespace: z.string().optional(),
    schemaversion: z.string(),
    changeid: z.coerce.bigint().optional(),
    includedeletedobjects: z.stringbool().optional(),
    FILTER: z.preprocess(
      (filter) => filter || {},
      conditions.extend({ OR: z.array(conditions).default([]) }),
    ),
    INCLUDE: z.array(z.string()).optional(),
    EXCLUDE: z.array(z.string()).optional(),
  })
  .refine(({ INCLUDE, EXCLUDE }) => !INCLUDE || !EXCLUDE);
export type Query = z.infer<typeof query>;

const request = z.object({
  REQUEST: z.object({ LOGIN: z.object({ authenticationkey: z.string() }), QUERY: query }),
});

const REPEATABLE = [...Object.keys(conditions.shape), 'OR', 'INCLUDE', 'EXCLUDE'];
const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => REPEATABLE.includes(name),
});

export function parseRequest(body: string): { key: string; query: Query } | null {
  const [, parsed] = attempt(() => request.parse(xml.parse(body)).REQUEST);
  return parsed && { key: parsed.LOGIN.authenticationkey, query: parsed.QUERY };
}

const groupsOf = ({ FILTER }: Query): Conditions[] => [FILTER, ...FILTER.OR];

export const namesBox = (query: Query): boolean =>
  groupsOf(query).some(({ WITHIN, INTERSECTS }) => WITHIN.length + INTERSECTS.length > 0);

export const fieldsNamedBy = (query: Query): string[] => [
  ...groupsOf(query).flatMap(({ EQ, IN, WITHIN, INTERSECTS }) =>
    [...EQ, ...IN, ...WITHIN, ...INTERSECTS].map(({ name }) => name),
  ),
  ...(query.INCLUDE ?? query.EXCLUDE ?? []),
];

/** A path through a list leads to a value in each of its members. */
const valuesAt = (record: WireRecord, path: string): unknown[] =>
  path
    .split('.')
    .reduce<unknown[]>((values, key) => values.flatMap((value) => peek(value, key) ?? []), [record]);

function verdicts(record: WireRecord, { EQ, IN, WITHIN, INTERSECTS }: Conditions): boolean[] {
  const isAmong = (name: string, wanted: unknown[]): boolean =>
    valuesAt(record, name).some((value) => wanted.includes(value));
  // A damaged geometry counts as inside, so that tests can serve one.
  const lies = (name: string, box: Box, how: 'every' | 'some'): boolean =>
    valuesAt(record, name).some((wkt) => {
      const vertices = verticesOf(peek(attempt(() => wktToGeoJSON(String(wkt)))[1], 'coordinates'));
      return vertices.length === 0 || vertices[how]((vertex) => isInside(vertex, box));
    });
  return [
    ...EQ.map(({ name, value }) => isAmong(name, [value])),
    ...IN.map(({ name, value }) => isAmong(name, value.split(','))),
    ...WITHIN.map(({ name, value }) => lies(name, value, 'every')),
    ...INTERSECTS.map(({ name, value }) => lies(name, value, 'some')),
  ];
}

export const matches = (record: WireRecord, { FILTER }: Query): boolean =>
  verdicts(record, FILTER).every(Boolean) &&
  FILTER.OR.every((group) => verdicts(record, group).some(Boolean));

function trim(value: unknown, paths: string[], keepNamed: boolean): unknown {
  if (Array.isArray(value)) return value.map((member) => trim(member, paths, keepNamed));
  if (!isPlainObject(value)) return value;
  const entries = Object.entries<unknown>(value).flatMap(([key, inner]): [string, unknown][] => {
    const below = paths
      .filter((path) => path.startsWith(`${key}.`))
      .map((path) => path.slice(key.length + 1));
    if (below.length > 0) return [[key, trim(inner, below, keepNamed)]];
    return paths.includes(key) === keepNamed ? [[key, inner]] : [];
  });
  return Object.fromEntries(entries);
}

export const fieldsAskedFor = (record: WireRecord, { INCLUDE, EXCLUDE = [] }: Query): unknown =>
  trim(record, INCLUDE ?? EXCLUDE, INCLUDE !== undefined);
