import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { openNodeDatabase } from '../../dev/stand-ins/node-sqlite.ts';
import { hazard, startedScene, station } from '../support/scene.ts';

const hazards = [hazard('accident', 2000)];

function scratchFile() {
  const folder = mkdtempSync(join(tmpdir(), 'storage-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return join(folder, 'app.db');
}

it('speaks on a full disk, shows the fault, and stores the whole cache once there is room', async () => {
  const many = Array.from({ length: 300 }, (_, index) => hazard('animal', -5000 - index));
  const scene = await startedScene({ hazards: [...hazards, ...many] });
  scene.disk.exec('pragma max_page_count = 1');
  await scene.driveTo(100);
  expect(scene.status.problems).toEqual(['storageFailed']);
  await scene.driveTo(2000);
  expect(scene.heard).toEqual(['Accident in 1.5 kilometres.']);
  scene.disk.exec('pragma max_page_count = 100000');
  await scene.drive(80, 300);
  expect(scene.status.problems).toEqual([]);
  expect(await scene.services.countStored()).toMatchObject({ hazards: 301 });
});

it('speaks each hazard once while every write fails', async () => {
  const scene = await startedScene({ hazards });
  scene.disk.exec('pragma query_only = on');
  await scene.driveTo(2000);
  await expect(scene.services.settings.change({ camerasOn: false })).rejects.toThrow('readonly');
  expect([scene.heard, scene.status.problems]).toEqual([['Accident in 1.5 kilometres.'], ['storageFailed']]);
});

it.each([
  [
    'from a newer version',
    'storageTooNew',
    (file) => openNodeDatabase(file).exec('create table future (x); pragma user_version = 99'),
  ],
  ['that is damaged', 'storageFailed', (file) => writeFileSync(file, 'not a database '.repeat(500))],
])('leaves a database %s untouched, and still speaks', async (_, problem, create) => {
  const file = scratchFile();
  create(file);
  const before = readFileSync(file);
  const scene = await startedScene({ hazards, disk: openNodeDatabase(file) });
  await scene.driveTo(2000);
  expect([scene.heard.length, scene.status.problems]).toEqual([1, [problem]]);
  expect(readFileSync(file).equals(before)).toBe(true);
});

it('leaves no trace of a deleted trip in the file, and keeps the trip under way', async () => {
  const file = scratchFile();
  const scene = await startedScene({
    hazards,
    stations: [station(9000)],
    settings: { betaOn: true },
    disk: openNodeDatabase(file),
  });
  await scene.driveTo(2000);
  await scene.stop();
  const [{ id }] = await scene.trips();
  expect(await scene.services.countStored()).toMatchObject({ spokenWarnings: 1, stationNotes: 1 });
  expect(readFileSync(file).includes(id)).toBe(true);
  await scene.start();
  await scene.services.trips.deleteAll();
  expect(readFileSync(file).includes(id)).toBe(false);
  expect(await scene.trips()).toMatchObject([{ endedAtMs: null }]);
});

it('notes the nearest station only while Beta-test is on', async () => {
  const scene = await startedScene({ stations: [0, 4000, 8000, 12_000].map((northM) => station(northM)) });
  const notes = async () => (await scene.services.countStored()).stationNotes;
  await scene.driveTo(3000);
  expect(await notes()).toBe(0);
  await scene.services.settings.change({ betaOn: true });
  await scene.driveTo(9000);
  expect(await notes()).toBe(2);
  await scene.services.settings.change({ betaOn: false });
  await scene.driveTo(12_000);
  expect(await notes()).toBe(0);
});
