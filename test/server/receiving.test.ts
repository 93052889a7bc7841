import * as fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startServer } from '../../bench/server/server-process.ts';
import { createTestDatabase } from '../support/postgres.ts';
import { answer, healthOf, miss, post, statusOf } from './support.ts';

let database;
let server;

beforeAll(async () => {
  database = await createTestDatabase();
  return database.drop;
});
beforeAll(async () => {
  server = await startServer({ DATABASE_URL: database.url, RATE_LIMIT_PER_MINUTE: '100000' });
  return () => server.stop();
});
beforeEach(async () => {
  await database.query('delete from warning_answers; delete from missed_hazards');
});

const answers = () => database.query('select * from warning_answers order by 1, 2, 3');
const misses = () => database.query('select * from missed_hazards order by 1, 2, 3');
const AT = new Date('2027-01-12T06:10:00Z');

async function accept(...bodies) {
  for (const body of bodies) expect(await statusOf(server, body)).toBe(204);
}

describe('storing', () => {
  test('keeps an answer about a hazard or a station, and nothing more', async () => {
    await accept(answer(), answer({ hazardId: undefined, stationId: 'invented:Åre-Ö', answer: 'correct' }));
    expect(await answers()).toEqual([
      { subject_kind: 'hazard', subject_id: 'invented:1', spoken_at: AT, answer: 'wrong' },
      { subject_kind: 'station', subject_id: 'invented:Åre-Ö', spoken_at: AT, answer: 'correct' },
    ]);
  });

  test('keeps a missed hazard once, with or without a station', async () => {
    const nearStation = miss({ nearestStationId: 'invented:7' });
    await accept(miss(), nearStation, miss(), nearStation);
    expect(await misses()).toEqual([
      { type: 'animal', occurred_at: AT, station_id: 'invented:7' },
      { type: 'animal', occurred_at: AT, station_id: null },
    ]);
  });

  test('takes one instant for one item, however it is written', async () => {
    for (const at of ['2027-01-12T06:10:00.000Z', '2027-01-12T07:10:00+01:00', '2027-01-11T07:10:00-23:00']) {
      await accept(answer({ spokenAt: at }), miss({ occurredAt: at }));
    }
    expect(await answers()).toMatchObject([{ spoken_at: AT }]);
    expect(await misses()).toMatchObject([{ occurred_at: AT }]);
  });

  test('replaces a changed answer, but not one about another time', async () => {
    await accept(answer(), answer({ spokenAt: '2027-01-12T06:30:00Z' }), answer({ answer: 'correct' }));
    expect((await answers()).map((row) => row.answer)).toEqual(['correct', 'wrong']);
  });

  test('keeps one copy of an item that arrives many times at once', async () => {
    await Promise.all(Array.from({ length: 40 }, () => accept(answer(), miss())));
    expect([...(await answers()), ...(await misses())]).toHaveLength(2);
  });

  test.each(["'); drop table warning_answers; --", '\\u0000 $1 {"a"}', '€'.repeat(256), '🦌'])(
    'keeps an odd id as text (%#)',
    async (hazardId) => {
      await accept(answer({ hazardId }));
      expect(await answers()).toMatchObject([{ subject_id: hazardId }]);
    },
  );
});

describe('refusing', () => {
  test.each(
    Object.entries({
      'broken JSON': '{"kind":',
      'an empty body': '',
      null: 'null',
      'a list': [answer()],
      'deep nesting': '['.repeat(8000) + ']'.repeat(8000),
      'a prototype': JSON.stringify(answer()).replace('{', '{"__proto__":{},'),
      'a position': answer({ lat: 59.33, lon: 18.06 }),
      'a position in a missed report': miss({ lat: 59.33 }),
      'an unknown kind': answer({ kind: 'trip' }),
      'no answer': answer({ answer: 'none' }),
      'an unknown type': miss({ type: 'fog' }),
      'no id': answer({ hazardId: undefined }),
      'two ids': answer({ stationId: 'invented:2' }),
      'a number for an id': answer({ hazardId: 7 }),
      'an empty id': miss({ nearestStationId: '' }),
      'a blank id': answer({ hazardId: ' ' }),
      'an overlong id': answer({ hazardId: 'x'.repeat(257) }),
      NUL: answer({ hazardId: 'a\0b' }),
      'a final line break': answer({ hazardId: 'a\n' }),
      'a terminal escape': miss({ nearestStationId: '\x1b[2J' }),
      'an eight-bit control character': answer({ hazardId: 'a\x9b2J' }),
      'a change of writing direction': answer({ hazardId: 'a\u202eb' }),
      'a lone surrogate': answer({ hazardId: 'a\ud83e' }),
      'bytes that are not UTF-8': Buffer.from(JSON.stringify(answer({ hazardId: 'Åre' })), 'latin1'),
      'a time without an offset': answer({ spokenAt: '2027-01-12T06:10:00' }),
      'the 30th of February': answer({ spokenAt: '2027-02-30T06:10:00Z' }),
      'the year 0': answer({ spokenAt: '0000-01-01T00:00:00Z' }),
      'the year 9999': miss({ occurredAt: '9999-12-31T23:59:59-23:59' }),
      infinity: miss({ occurredAt: 'infinity' }),
    }),
  )('answers 400 to %s', async (_name, body) => {
    expect(await statusOf(server, body)).toBe(400);
    expect([...(await answers()), ...(await misses())]).toEqual([]);
  });

  test('names the field at fault', async () => {
    expect((await (await post(server, answer({ lat: 59.33 }))).json()).error).toContain('lat');
  });

  test('accepts 16 kB and answers 413 to a byte more', async () => {
    expect(await statusOf(server, JSON.stringify(answer()).padEnd(16_384))).toBe(204);
    expect(await statusOf(server, JSON.stringify(answer()).padEnd(16_385))).toBe(413);
  });

  test('answers 415 to what a form on a web page can send', async () => {
    expect(await statusOf(server, answer(), { 'Content-Type': 'text/plain' })).toBe(415);
  });

  test('either stores or refuses any id at any time', async () => {
    const anyCodeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
    const anyDate = fc.date({ min: new Date('1990-01-01'), max: new Date('2110-01-01') });
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: anyCodeUnit }), anyDate, async (hazardId, spokenAt) => {
        expect([204, 400]).toContain(await statusOf(server, answer({ hazardId, spokenAt })));
      }),
      { seed: 1 },
    );
  });
});

describe('privacy', () => {
  test('gives nothing back over HTTP', async () => {
    expect(await (await post(server, answer())).text()).toBe('');
    for (const path of ['/', '/feedback', '/report']) {
      expect((await fetch(server.origin + path)).status).toBe(404);
    }
  });

  test('logs nothing about a request, good or bad', async () => {
    const sender = { 'User-Agent': 'InventedPhone/1', 'X-Forwarded-For': '203.0.113.9' };
    for (const body of [answer(), '{', 'x'.repeat(20_000)]) await post(server, body, sender);
    expect(await healthOf(server)).toBe(200);
    expect(server.output()).toBe(`Listening on ${server.origin}\n`);
  });
});
