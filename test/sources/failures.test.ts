import { describe, expect, it } from 'vitest';
import { requestXml, within } from '../../src/sources/trafikverket/query.ts';
import { answeredWith, BOX, FEED_IDS, FeedUnderTest, KEY, overHttp, trafikverketReply } from './harness.ts';

const TRAFIKVERKET_FEEDS = FEED_IDS.filter((id) => id.startsWith('trafikverket'));

/** A feed that holds two hazards, fetched over real HTTP. */
async function working(feedId) {
  const { providers, server, settings } = await overHttp();
  const feed = new FeedUnderTest(feedId, settings);
  await feed.refresh();
  expect(feed.hazards).toHaveLength(2);
  return { providers, server, feed };
}

describe.each(FEED_IDS)('%s over HTTP', (feedId) => {
  const faults = [
    ['unreachable', 'unreachable'],
    ['serverError', 'unreachable'],
    ['dropMidBody', 'unreachable'],
    ['hang', 'slow'],
    ['hangMidBody', 'slow'],
    ['quota', 'refused'],
    ['retired', 'retired'],
    ['wrongShape', 'unreadable'],
    ...(TRAFIKVERKET_FEEDS.includes(feedId)
      ? [
          ['badKey', 'refused'],
          ['errorUnder200', 'unreadable'],
        ]
      : []),
  ];

  it.each(faults)('reports %s as %s, and recovers', async (fault, kind) => {
    const { providers, feed } = await working(feedId);
    providers.faults = { all: fault };
    await expect(feed.refresh(kind === 'slow' ? AbortSignal.timeout(50) : undefined)).rejects.toMatchObject({
      kind,
    });
    providers.faults = {};
    await feed.refresh();
    expect(feed.hazards).toHaveLength(2);
  });
});

describe.each(['trafikverket.situations', 'fintraffic.weather'])('%s over HTTP', (feedId) => {
  it('stops reading a compressed reply that has no end', async () => {
    const { providers, feed } = await working(feedId);
    providers.faults = { all: 'endless' };
    await expect(feed.refresh()).rejects.toMatchObject({
      kind: 'tooLarge',
      message: 'The reply is larger than 32 MB.',
    });
  });

  it('reports a closed port as unreachable', async () => {
    const { server, feed } = await working(feedId);
    await server.close();
    await expect(feed.refresh()).rejects.toMatchObject({ kind: 'unreachable' });
  });
});

describe.each(TRAFIKVERKET_FEEDS)('%s over HTTP', (feedId) => {
  it('uses what a cut-off reply holds, and removes nothing for it', async () => {
    const { providers, settings } = await overHttp();
    const feed = new FeedUnderTest(feedId, settings);
    const outcomes = [];
    for (const fault of ['cutOff', undefined, 'cutOff']) {
      providers.faults = { all: fault };
      const { extent } = await feed.refresh();
      outcomes.push([extent, feed.hazards.length]);
    }
    expect(outcomes).toEqual([
      ['cutOff', 1],
      ['everything', 2],
      ['cutOff', 2],
    ]);
  });

  it('asks for the whole country if the box filter is turned down', async () => {
    const { providers, settings } = await overHttp();
    providers.faults = { all: 'noBoxFilter' };
    const feed = new FeedUnderTest(feedId, settings);
    await feed.refresh();
    expect(feed.hazards).toHaveLength(2);
  });
});

describe("Trafikverket's replies", () => {
  const outcomeOf = (reply, status) => answeredWith('trafikverket.situations', reply, status).refresh();

  it.each([{ Situation: [] }, {}, { INFO: { LASTCHANGEID: '1' } }])('%j is a quiet road', async (result) => {
    expect(await outcomeOf(trafikverketReply(result))).toMatchObject({ extent: 'everything', records: [] });
  });

  it.each([
    '',
    '<html>Sign in to this network</html>',
    '{"RESPONSE":{"RESULT":[{"Situation":[',
    { RESPONSE: { RESULT: [] } },
    trafikverketReply({ Situations: [{}] }),
    trafikverketReply({ Situation: {} }),
    trafikverketReply({ Situation: [{ Deviations: [] }] }),
    trafikverketReply({ Situation: [{ Deviation: [{ Id: '1', Kind: 'Accident' }] }] }),
  ])('%j is a failure', async (reply) => {
    await expect(outcomeOf(reply)).rejects.toMatchObject({ kind: 'unreadable' });
  });

  it.each([
    [{ SOURCE: 'Security', MESSAGE: 'Invalid authentication' }, 'refused'],
    [{ MESSAGE: 'Quota exceeded' }, 'refused'],
    [{ MESSAGE: 'Invalid query attribute Situation.Deviation.Id' }, 'retired'],
    [{ MESSAGE: "ObjectType 'Situation' does not exists." }, 'retired'],
  ])('the error %j under 200 is %s', async (ERROR, kind) => {
    await expect(outcomeOf(trafikverketReply({ ERROR, Situation: [] }))).rejects.toMatchObject({ kind });
  });
});

describe('the key', () => {
  it('is masked where the provider quotes it', async () => {
    const feed = answeredWith(
      'trafikverket.cameras',
      trafikverketReply({ ERROR: { MESSAGE: `Bad key ${KEY}` } }),
      401,
    );
    await expect(feed.refresh()).rejects.toMatchObject({ message: 'HTTP 401: Bad key ***' });
  });

  it('is left out where the platform quotes the request', async () => {
    const feed = new FeedUnderTest('trafikverket.cameras', {
      fetch: (_, { body }) => Promise.reject(new Error(body)),
    });
    await expect(feed.refresh()).rejects.toMatchObject({ message: 'The connection failed.' });
  });

  it('stays text in the request, whatever it holds', async () => {
    const feed = new FeedUnderTest('trafikverket.cameras', {
      ...(await overHttp()).settings,
      trafikverketKey: '"/><QUERY a="&',
    });
    await feed.refresh();
    expect(feed.hazards).toHaveLength(2);
  });

  it('is refused without a request when it is missing', async () => {
    const feed = new FeedUnderTest('trafikverket.cameras', {
      ...(await overHttp()).settings,
      trafikverketKey: ' ',
    });
    await expect(feed.refresh()).rejects.toMatchObject({ kind: 'refused' });
    expect(feed.exchanges).toEqual([]);
  });
});

describe('the stand-ins', () => {
  const valid = requestXml(KEY, {
    type: { name: 'Situation', namespace: 'Road.TrafficInfo', version: '1.6' },
    area: within('Deviation.Geometry.Point.WGS84', BOX),
    fields: { INCLUDE: ['Deviation.Id'] },
  });

  it.each([
    ['a valid query', valid, 200],
    ['a retired version', valid.replace('"1.6"', '"1.5"'), 400],
    ['a missing namespace', valid.replace(' namespace="Road.TrafficInfo"', ''), 400],
    ['an unknown field', valid.replace('Deviation.Id', 'Deviation.Deleted'), 400],
    ['INCLUDE with EXCLUDE', valid.replace('</QUERY>', '<EXCLUDE>Id</EXCLUDE></QUERY>'), 400],
    ['an empty key', valid.replace(KEY, ''), 401],
  ])('answer %s as Trafikverket does', async (_, body, status) => {
    const { settings } = await overHttp();
    expect((await fetch(settings.trafikverketUrl, { method: 'POST', body })).status).toBe(status);
  });

  it.each([
    ['?xMin=20&yMin=59&xMax=32&yMax=71', 'gzip', 200],
    ['?xMin=19.5&yMin=59&xMax=32&yMax=71', 'gzip', 400],
    ['?xMin=20', 'gzip', 400],
    ['?_=1', 'gzip', 400],
    ['', 'identity', 406],
  ])('answer %j with %s as Fintraffic does', async (search, encoding, status) => {
    const { server } = await overHttp();
    const url = `${server.origin}/api/traffic-message/v2/traffic-announcements${search}`;
    expect((await fetch(url, { headers: { 'Accept-Encoding': encoding } })).status).toBe(status);
  });
});
