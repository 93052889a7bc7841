import { expect, test } from 'vitest';
import { answer, databaseForTest, miss, post, run, serverForTest } from './support.ts';

const reportOn = (database) => run('server/report-main.ts', { DATABASE_URL: database.url });

test('shows the share of right warnings, the worst offenders and the misses', async () => {
  const database = await databaseForTest();
  const server = await serverForTest(database);
  const about = (subject, ...answers) =>
    answers.map((given, minute) =>
      answer({ hazardId: undefined, ...subject, answer: given, spokenAt: `2027-01-12T06:0${minute}:00Z` }),
    );
  const items = [
    ...about({ hazardId: 'invented:right' }, 'correct', 'correct'),
    ...about({ hazardId: 'invented:worst' }, 'wrong', 'wrong', 'correct'),
    ...about({ hazardId: '=SUM("%s")' }, 'wrong'),
    ...about({ stationId: 'invented:Åre' }, 'wrong', 'correct', 'correct'),
    miss({ nearestStationId: 'invented:Åre' }),
    miss({ nearestStationId: 'invented:Åre', type: 'slippery' }),
    miss({ nearestStationId: 'no station' }),
    miss(),
  ];
  await Promise.all(items.map((item) => post(server, item)));

  expect(reportOn(database).stdout).toBe(`Right warnings: 55.6 % (5 of 9)

Hazards most often wrong
  Wrong  Answers  Hazard
  2      3        "invented:worst"
  1      1        "=SUM(\\"%s\\")"

Stations most often wrong
  Wrong  Answers  Station
  1      3        "invented:Åre"

Misses by type
  Misses  Type
  3       animal
  1       slippery

Stations with the most misses nearby
  Misses  Types             Station
  2       animal, slippery  "invented:Åre"
  1       animal            "no station"
  1       animal            no station
`);
});

test('says so when nothing has been sent', async () => {
  const database = await databaseForTest();
  await serverForTest(database);
  expect(reportOn(database)).toMatchObject({ status: 0, stdout: expect.stringContaining('no answers yet') });
});

test('says so when the server has never run on the database', async () => {
  expect(reportOn(await databaseForTest())).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^.*has no feedback tables.*\n$/),
  });
});
