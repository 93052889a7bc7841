import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { range, sumBy } from 'es-toolkit';
import { describe, test } from 'vitest';
import { osmBlocks } from '../../bench/pack/osm-writer.ts';
import { boxAround } from '../../src/geo/geometry.ts';
import { openRoadPack } from '../../src/roads/open-road-pack.ts';
import { at, WORLD } from './lines.ts';

const COMMAND = join(import.meta.dirname, '../../tools/roads/main.ts');
const OLD_PACK = 'the old pack';

/** An invented extract with one eastbound way of eleven nodes, 50 m apart. It holds the listed ones. */
function extract({ tags = { highway: 'primary', ref: '55' }, northM = 0, held = range(11) } = {}) {
  const idOf = (index) => 2 ** 33 + index * 2 ** 32;
  const nodes = held.map((index) => ({ id: idOf(index), position: at(index * 50, northM) }));
  return Buffer.concat([...osmBlocks(nodes, [{ id: 1, tags, nodeIds: range(11).map(idOf) }])]);
}

async function run(files, args = [...Object.keys(files), '--out', 'roads.pack']) {
  const cwd = await mkdtemp(join(tmpdir(), 'roads-'));
  try {
    const before = { ...files, 'roads.pack': OLD_PACK };
    for (const [name, content] of Object.entries(before)) await writeFile(join(cwd, name), content);
    const {
      code = 0,
      stdout,
      stderr,
    } = await promisify(execFile)(process.execPath, [COMMAND, ...args], { cwd }).catch((failure) => failure);
    const strays = (await readdir(cwd)).filter((name) => !(name in before));
    return { code, stdout, stderr, strays, bytes: await readFile(join(cwd, 'roads.pack')) };
  } finally {
    await rm(cwd, { recursive: true });
  }
}

const edgesFrom = async (files) => openRoadPack((await run(files)).bytes).edgesIn(WORLD);

describe.concurrent('npm run roads', () => {
  test('replaces the pack with a real one, and says what it holds', async ({ expect }) => {
    const { code, stdout, strays, bytes } = await run({ 'a.osm.pbf': extract() });
    expect({ code, strays }).toEqual({ code: 0, strays: [] });
    expect(stdout).toContain(`km of numbered road in ${bytes.length} bytes`);
    expect(openRoadPack(bytes).invented).toBe(false);
    expect(openRoadPack(bytes).edgesIn(WORLD)).toMatchObject([
      { roadNumbers: ['55'], lengthM: expect.closeTo(500, -0.5) },
    ]);
  });

  test('takes nodes in any order', async ({ expect }) => {
    expect(await edgesFrom({ a: extract({ held: range(11).reverse() }) })).toEqual(
      await edgesFrom({ a: extract() }),
    );
  });

  test('joins overlapping extracts without doubling the road', async ({ expect }) => {
    const halves = { west: extract({ held: range(8) }), east: extract({ held: range(3, 11) }) };
    expect(await edgesFrom(halves)).toEqual(await edgesFrom({ whole: extract() }));
  });

  test('keeps apart extracts that use the same ids for different things', async ({ expect }) => {
    const other = extract({ tags: { highway: 'primary', ref: '72' }, northM: 30 });
    const pack = openRoadPack((await run({ a: extract(), b: other })).bytes);
    expect(pack.edgesIn(boxAround(at(250, 0), 5))).toMatchObject([{ roadNumbers: ['55'] }]);
    expect(pack.edgesIn(boxAround(at(250, 30), 5))).toMatchObject([{ roadNumbers: ['72'] }]);
  });

  test('draws no short cut where a way leaves the extract and comes back', async ({ expect }) => {
    const edges = await edgesFrom({ a: extract({ held: [0, 1, 2, 8, 9, 10] }) });
    expect(sumBy(edges, (edge) => edge.lengthM)).toBeCloseTo(200, -1);
  });

  const sound = extract();
  test.for([
    ['an empty file', '', 'the file is empty'],
    ['a web page', '<!doctype html><title>Not found</title>', 'not an OpenStreetMap extract'],
    ['a file cut off in its header', sound.subarray(0, 30), 'cut off or damaged'],
    ['a file cut off in its nodes', sound.subarray(0, 120), 'cut off or damaged'],
    ['a file that lacks its last byte', sound.subarray(0, -1), 'cut off or damaged'],
    ['a file with an altered byte', sound.with(-9, sound.at(-9) ^ 255), 'cut off or damaged'],
    [
      'an unfinished download padded with zeros',
      Buffer.concat([sound, Buffer.alloc(99)]),
      'cut off or damaged',
    ],
    ['an extract of footpaths', extract({ tags: { highway: 'footway' } }), 'no numbered roads'],
  ])('refuses %s in one line, and keeps the old pack', async ([, content, cause], { expect }) => {
    const { code, stderr, strays, bytes } = await run({ 'good.osm.pbf': sound, 'bad.osm.pbf': content });
    expect(stderr).toMatch(new RegExp(`^bad.osm.pbf: .*${cause}.*\n$`));
    expect({ code, strays, pack: String(bytes) }).toEqual({ code: 1, strays: [], pack: OLD_PACK });
  });

  test.for([
    [['gone.osm.pbf', '--out', 'roads.pack'], /^gone.osm.pbf: no such file or directory\n$/],
    [['--out', 'roads.pack'], /^Usage: .*\n$/],
    [['a.osm.pbf', '--out', 'a.osm.pbf'], /^a.osm.pbf: --out names the pack to write/],
  ])('refuses the arguments %j', async ([args, message], { expect }) => {
    expect(await run({ 'a.osm.pbf': sound }, args)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(message),
    });
  });
});
