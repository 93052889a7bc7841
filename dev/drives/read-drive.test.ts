import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readDrive } from './read-drive.ts';

// Invented points.
const CSV =
  'time,lat,lon,speed,course,accuracy\n1799733600,60.1,16.2,22.5,10,5\n1799733601.5,60.1003,16.2,-1,,-1\n';
const GPX = `<?xml version="1.0"?><gpx xmlns:x="urn:x"><metadata><time>2020-01-01T00:00:00Z</time></metadata>
<wpt lat="1" lon="1"><time>2020-01-01T00:00:00Z</time></wpt><trk><trkseg>
<trkpt lat="60.1" lon="16.2"><time>2027-01-12T07:00:00+01:00</time><extensions><x:a><x:speed>22.5</x:speed></x:a><course>10</course><hAcc>5</hAcc></extensions></trkpt>
</trkseg><trkseg/><trkseg><trkpt lat="60.1003" lon="16.2"><time>2027-01-12T06:00:01.5</time></trkpt></trkseg></trk></gpx>`;
const FIXES = [
  { atMs: 1799733600000, position: [16.2, 60.1], speedMps: 22.5, courseDeg: 10, accuracyM: 5 },
  { atMs: 1799733601500, position: [16.2, 60.1003], speedMps: null, courseDeg: null, accuracyM: null },
];
const SWEDISH = CSV.replaceAll(',', ';').replaceAll('.', ',').replaceAll('-', '−');
const [header, first, second] = CSV.split('\n');
const read = (content) => readDrive(Buffer.from(content));

describe('a drive file as people save it', () => {
  it.each(
    Object.entries({
      'clean CSV': CSV,
      GPX,
      'GPX with a byte-order mark': `\uFEFF${GPX}`,
      'a byte-order mark and CRLF': `\uFEFF${CSV.replaceAll('\n', '\r\n')}`,
      'UTF-16 with tabs': Buffer.from(`\uFEFF${CSV.replaceAll(',', '\t')}`, 'utf16le'),
      'capitals and padding': CSV.toUpperCase().replaceAll(',', ' , '),
      'empty rows': CSV.replaceAll('\n', '\n\n,,,,,\n'),
      'semicolons with decimal commas': SWEDISH,
      'a title row with commas and a quote above semicolons': `To work, "Tuesday, icy\n\n${SWEDISH}`,
      'ISO times': CSV.replace('1799733600', '2027-01-12 07:00:00+01:00').replace(
        '1799733601.5',
        '2027-01-12t06:00:01.500z',
      ),
      'newest first': [header, second, first].join('\n'),
      'other column order, and short rows':
        'lon,lat,time,note,accuracy,course,speed\n16.2,60.1,1799733600,x,5,10,22.5\n16.2,60.1003,1799733601.5',
    }),
  )('plays the same: %s', (_, content) => {
    expect(read(content)).toEqual(FIXES);
  });

  it.each([
    ['', 'neither GPX nor CSV'],
    [header, 'no points with a time'],
    [
      '<gpx><wpt lat="1" lon="1"><time>2020-01-01T00:00:00Z</time></wpt><trkpt lat="1" lon="2"/></gpx>',
      'no points with a time',
    ],
    [GPX.slice(0, -20), 'broken XML'],
    [CSV.replace('60.1003', '95'), 'line 3: lat "95" is not a number from -90 to 90'],
    [CSV.replace('60.1003', ''), 'line 3: lat ""'],
    [CSV.replaceAll('.', ','), 'line 2: more cells than the header'],
    [CSV.replace('1799733600', '1799733600000'), 'not Unix seconds'],
    [CSV.replace('1799733600', '01/12/2027 06:00'), 'not Unix seconds'],
    [CSV.replace('1799733600', '2027-01-12 06:00:00'), 'time zone'],
    [CSV.replace('speed', 'lat'), 'two columns are named lat'],
  ])('is refused with its cause: %#', (content, cause) => {
    expect(() => read(content)).toThrow(cause);
  });

  it('is refused unread when too large', () => {
    expect(() => readDrive(new Uint8Array(100_000_001))).toThrow('limit of 100 MB');
  });

  it('gives sound fixes or a one-line error however it is damaged', async () => {
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 6 });
    await fc.assert(
      fc.property(fc.constantFrom(CSV, SWEDISH, GPX), damage, fc.nat(700), (content, changes, length) => {
        const bytes = Buffer.from(content);
        for (const [index, value] of changes) bytes[index % bytes.length] = value;
        let fixes = [];
        try {
          fixes = readDrive(bytes.subarray(0, length));
        } catch (error) {
          expect(error.message).toMatch(/^(line \d+: |no points|neither)[^\n]*$/);
        }
        expect(fixes.every(({ atMs, position }) => [atMs, ...position].every(Number.isFinite))).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
