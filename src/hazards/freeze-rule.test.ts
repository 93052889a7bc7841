import { expect, it } from 'vitest';
import { station } from '../../test/support/scene.ts';
import { freezeHazardAt, isFreezing } from './freeze-rule.ts';

it.each([
  ['both limits met exactly', { roadTempC: 1, dewPointC: 0 }, true],
  ['a margin that binary fractions would tip over', { roadTempC: -1.2, dewPointC: -2.2 }, true],
  ['a road below the dew point', { roadTempC: -4, dewPointC: -1 }, true],
  ['a road just too warm', { roadTempC: 1.1, dewPointC: 1 }, false],
  ['dry cold', { roadTempC: -8, dewPointC: -9.1 }, false],
  ['no road temperature', { roadTempC: null, dewPointC: 0 }, false],
  ['no dew point', { roadTempC: 0, dewPointC: null }, false],
  ['precipitation on a cold road', { roadTempC: 1, dewPointC: null, precipitating: true }, true],
  ['precipitation on a mild road', { roadTempC: 1.1, precipitating: true }, false],
  ['measured ice, whatever else is missing', { roadTempC: null, iceReported: true }, true],
  ['a broken sensor', { roadTempC: -10.7, airTempC: 4.4, dewPointC: 3 }, false],
  ['a road just 15 °C colder than the air', { roadTempC: -10.7, airTempC: 4.3, dewPointC: 3 }, true],
])('judges %s', (_, reading, freezing) => {
  expect(isFreezing(station(0, reading))).toBe(freezing);
});

it('ends the risk an hour after the measurement', () => {
  expect(freezeHazardAt(station(0, { measuredAtMs: 1000 }))).toMatchObject({
    validToMs: 3_601_000,
    stationId: 'station-0',
  });
});
