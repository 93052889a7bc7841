import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { openNodeDatabase } from '../../dev/stand-ins/node-sqlite.ts';
import { openScene } from '../../test/support/scene.ts';

it('opens a version-1 database whole', async () => {
  const disk = openNodeDatabase();
  disk.exec(readFileSync('test/fixtures/database-v1.sql', 'utf8'));
  const scene = await openScene({ disk });
  await scene.restart(180);
  const { settings, feedback, skippedLog } = scene.services;
  expect(settings.current.get()).toMatchObject({ betaOn: true, camerasOn: false, onboarded: true });
  expect(await scene.trips()).toMatchObject([
    { endedAtMs: null, warnings: [{ hazardId: 'accident-4000' }] },
    {
      endedAtMs: 1799733690000,
      warnings: [
        {
          text: 'Animals on the road in 1.5 kilometres.',
          providerText: 'Invented report',
          feedback: 'wrong',
        },
      ],
      missedReports: [{ type: 'slippery', nearestStationId: 'station-12000', sentAtMs: null }],
    },
  ]);
  expect([(await feedback.sent()).length, (await skippedLog.list()).length]).toEqual([1, 1]);

  scene.setOnline(false);
  scene.northM = 3000;
  await scene.driveTo(12_000);
  expect(scene.heard).toEqual([
    'The watch was interrupted and is running again.',
    'Slippery road in 1.5 kilometres.',
    'Freezing risk at Frostmyra in 1.5 kilometres.',
  ]);
});
