import XmlBuilder from 'fast-xml-builder';
import type { Box } from '../../geo/geometry.ts';

export interface ObjectType {
  name: string;
  namespace: string;
  version: string;
}

/** Conditions by their element names. Siblings must all hold. */
export type Filter = Record<string, object>;

export interface Query {
  type: ObjectType;
  /** The part of the filter that names the box. */
  area: Filter;
  filter?: Filter;
  /** A name that the provider does not know fails the whole query. */
  fields: { INCLUDE: string[] } | { EXCLUDE: string[] };
  /** Asks for what has changed or been deleted since then. */
  changeId?: string;
}

/** Asks for everything, and for the change id to go on from. */
export const FIRST_CHANGE_ID = '0';

const boxAttributes = (field: string, [west, south, east, north]: Box): object => ({
  '@_name': field,
  '@_shape': 'box',
  '@_value': `${west.toFixed(1)} ${south.toFixed(1)}, ${east.toFixed(1)} ${north.toFixed(1)}`,
});

/** For points only: it loses a line that crosses the box's edge. */
export const within = (field: string, box: Box): Filter => ({ WITHIN: boxAttributes(field, box) });

export const intersects = (field: string, box: Box): Filter => ({ INTERSECTS: boxAttributes(field, box) });

export const equals = (field: string, value: string): Filter => ({
  EQ: { '@_name': field, '@_value': value },
});

export const oneOf = (field: string, values: string[]): Filter => ({
  IN: { '@_name': field, '@_value': values.join(',') },
});

/** Takes conditions of two different kinds. */
export const either = (first: Filter, second: Filter): Filter => ({ OR: { ...first, ...second } });

const xml = new XmlBuilder({
  ignoreAttributes: false,
  suppressEmptyNode: true,
  suppressBooleanAttributes: false,
});

/** One query to a request, since one that is refused can take the others with it. */
export const requestXml = (key: string, { type, area, filter, fields, changeId }: Query): string =>
  xml.build({
    REQUEST: {
      LOGIN: { '@_authenticationkey': key },
      QUERY: {
        '@_objecttype': type.name,
        '@_namespace': type.namespace,
        '@_schemaversion': type.version,
        '@_changeid': changeId,
        '@_includedeletedobjects': changeId && changeId !== FIRST_CHANGE_ID ? 'true' : undefined,
        FILTER: { ...area, ...filter },
        ...fields,
      },
    },
  });
