import { compact } from 'es-toolkit';
import XmlBuilder from 'fast-xml-builder';
import type { Box } from '../../geo/geometry.ts';

interface ObjectType {
  name: string;
  namespace: string;
  version: string;
}

/** In the builder's ordered form. */
type XmlElement = Record<string, unknown>;

export interface Query {
  type: ObjectType;
  /** The condition that names the box. Null asks about the whole country. */
  area: XmlElement | null;
  /** A further condition that must hold. */
  filter?: XmlElement;
  /** A name that the provider does not know fails the whole query. */
  fields: { INCLUDE: string[] } | { EXCLUDE: string[] };
  /** Asks for what has changed or been deleted since then. */
  changeId?: string;
}

/** Asks for everything, and for the change id to go on from. */
export const FIRST_CHANGE_ID = '0';

const element = (
  tag: string,
  attributes: Record<string, string>,
  children: XmlElement[] = [],
): XmlElement => ({
  [tag]: children,
  ':@': attributes,
});

const corners = ([west, south, east, north]: Box): string =>
  `${west.toFixed(1)} ${south.toFixed(1)}, ${east.toFixed(1)} ${north.toFixed(1)}`;

/** For points only: it loses a line that crosses the box's edge. */
export const within = (name: string, box: Box): XmlElement =>
  element('WITHIN', { name, shape: 'box', value: corners(box) });

export const intersects = (name: string, box: Box): XmlElement =>
  element('INTERSECTS', { name, shape: 'box', value: corners(box) });

export const equals = (name: string, value: string): XmlElement => element('EQ', { name, value });

export const oneOf = (name: string, values: string[]): XmlElement =>
  element('IN', { name, value: values.join(',') });

export const either = (...conditions: XmlElement[]): XmlElement => element('OR', {}, conditions);

const xml = new XmlBuilder({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  suppressEmptyNode: true,
});

/** One query to a request, since one that is refused can take the others with it. */
export function requestXml(key: string, { type, area, filter, fields, changeId }: Query): string {
  const attributes: Record<string, string> = {
    objecttype: type.name,
    namespace: type.namespace,
    schemaversion: type.version,
  };
  if (changeId) attributes.changeid = changeId;
  if (changeId && changeId !== FIRST_CHANGE_ID) attributes.includedeletedobjects = 'true';
  const fieldList = Object.entries(fields).flatMap(([tag, names]) =>
    names.map((name) => element(tag, {}, [{ '#text': name }])),
  );
  const query = element('QUERY', attributes, [element('FILTER', {}, compact([area, filter])), ...fieldList]);
  return xml.build([element('REQUEST', {}, [element('LOGIN', { authenticationkey: key }), query])]);
}
