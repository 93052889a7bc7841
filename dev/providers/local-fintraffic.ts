import { boxContains, type Box } from '../../src/geo/geometry.ts';
import { peek } from '../../src/sources/values.ts';
import { isInside, verticesOf, withEtag, type Endpoint, type Received, type WireRecord } from './wire.ts';

export const FINTRAFFIC_ENDPOINTS = new Map<string, Endpoint>([
  ['/api/traffic-message/v2/traffic-announcements', 'fintrafficMessages'],
  ['/api/weather/v2/stations', 'fintrafficStations'],
  ['/api/weather/v2/stations/data', 'fintrafficReadings'],
]);

const BOX_PARAMETERS = ['xMin', 'yMin', 'xMax', 'yMax'];
const WIDEST_BOX: Box = [20, 59, 32, 71];

const badRequest = ({ url }: Received, message: string): Response =>
  new Response(JSON.stringify({ status: 400, error: 'Bad Request', message, path: url.pathname }), {
    status: 400,
  });

function answerMessages(request: Received, messages: WireRecord[]): Response {
  const sides = BOX_PARAMETERS.map((name) => Number(request.url.searchParams.get(name) ?? NaN));
  const box = sides.every(Number.isNaN) ? WIDEST_BOX : (sides as Box);
  if (!boxContains(WIDEST_BOX, box)) return badRequest(request, 'The box is incomplete or out of range');
  const features = messages.filter(({ geometry }) => {
    const vertices = verticesOf(peek(geometry, 'coordinates'));
    return vertices.length === 0 || vertices.some((vertex) => isInside(vertex, box));
  });
  return withEtag(request, { type: 'FeatureCollection', features });
}

export function answerFintraffic(request: Received, endpoint: Endpoint, records: WireRecord[]): Response {
  if (!request.headers.get('Accept-Encoding')?.includes('gzip')) {
    return new Response('Use of gzip compression is required.', { status: 406 });
  }
  const allowed = endpoint === 'fintrafficMessages' ? [...BOX_PARAMETERS, 'from', 'to'] : [];
  const unknown = [...request.url.searchParams.keys()].find((name) => !allowed.includes(name));
  if (unknown) return badRequest(request, `Illegal query parameter ${unknown}`);
  if (endpoint === 'fintrafficMessages') return answerMessages(request, records);
  return withEtag(
    request,
    endpoint === 'fintrafficStations'
      ? { type: 'FeatureCollection', features: records }
      : { stations: records },
  );
}
