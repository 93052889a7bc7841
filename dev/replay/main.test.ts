import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';

const DRIVE = 'dev/replay/example/drive.csv';
const EXAMPLE = [DRIVE, '--trafikverket', 'dev/replay/example/trafikverket.json'];
const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name, content) {
  writeFileSync(join(folder, name), typeof content === 'string' ? content : JSON.stringify(content));
  return join(folder, name);
}

const run = (...options) => spawnSync('npm', ['run', '-s', 'replay', '--', ...options], { encoding: 'utf8' });

function events(kind, ...options) {
  const { status, stdout } = run(...options, '--json');
  expect(status).toBe(0);
  const all = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return all.filter(({ event }) => event === kind);
}

it('speaks the example, with only the camera that faces the car, afresh for each drive', () => {
  const once = [
    {
      drive: DRIVE,
      at: '2027-01-12T06:00:21.000Z',
      type: 'animal',
      text: 'Animals on the road in 1.5 kilometres.',
    },
    { type: 'camera', hazardId: expect.stringContaining('INVENTED_NORTHBOUND') },
    { type: 'freezeRisk' },
    { type: 'slippery' },
  ];
  expect(events('warning', DRIVE, ...EXAMPLE)).toMatchObject([...once, ...once]);
});

it('prints a timeline for people, in the chosen language and without the types that are off', () => {
  const warnings = run(...EXAMPLE, '--lang', 'sv', '--off', 'animal,camera,slippery').stdout.match(
    /warning ".*"/g,
  );
  expect(warnings).toEqual(['warning "Frysrisk vid Frostmyra om 1,5 kilometer."']);
});

it('begins Armed with --start auto', () => {
  expect(events('state', DRIVE, '--start', 'auto')).toMatchObject([
    { state: 'armed', at: '2027-01-12T06:00:00.000Z' },
    { state: 'watching', startMode: 'auto', at: '2027-01-12T06:00:30.000Z' },
  ]);
});

it.each([
  ['no network', ['--offline-after', '0']],
  [
    'a refused key',
    ['--trafikverket', file('401.json', { RESPONSE: { RESULT: [{ ERROR: { SOURCE: 'Security' } }] } })],
  ],
  ['a reply of the wrong shape', ['--trafikverket', file('shape.json', [1])]],
])('says that data is unavailable on %s', (_, options) => {
  expect(events('notice', DRIVE, ...options).map(({ notice }) => notice)).toEqual([
    'started',
    'dataUnavailable',
  ]);
});

it('reports a malformed record and speaks the others', () => {
  const bad = file('bad.json', {
    RESPONSE: { RESULT: [{ TrafficSafetyCamera: [{ Id: 'BROKEN', Geometry: { WGS84: 'x' } }] }] },
  });
  expect(events('skipped', ...EXAMPLE, '--trafikverket', bad)).toMatchObject([
    { source: 'Trafikverket', reason: expect.stringContaining('BROKEN') },
  ]);
  expect(events('warning', ...EXAMPLE, '--trafikverket', bad)).toHaveLength(4);
});

it('still warns with a damaged road pack', () => {
  expect(events('warning', ...EXAMPLE, '--roads', file('roads.pack', 'damaged'))).toHaveLength(4);
});

it.each([
  [[DRIVE, 'missing.csv'], 'missing.csv: no such file'],
  [[file('empty.gpx', '<gpx/>')], 'empty.gpx: no points with a time'],
  [[DRIVE, '--smhi', file('cut.json', '[{\n')], 'cut.json: '],
  [[DRIVE, '--off', 'moose'], '--off: '],
  [[], 'at least one drive'],
])('ends with one line for %j', (options, message) => {
  const { status, stdout, stderr } = run(...options);
  expect([status, stdout, stderr.trim().split('\n')]).toEqual([1, '', [expect.stringContaining(message)]]);
});
