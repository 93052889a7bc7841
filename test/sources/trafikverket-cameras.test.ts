import { describe, expect, it } from 'vitest';
import { inventedCamera } from '../../dev/providers/invented-trafikverket.ts';
import { answeredWith, at, refreshed, trafikverketReply } from './harness.ts';

const FEED = 'trafikverket.cameras';
const camera = (facts) => inventedCamera({ id: '09001', at: at(0), lensDeg: 90, ...facts });
const hazardsOf = async (...cameras) => (await refreshed(FEED, { cameras })).hazards;

describe('a speed camera', () => {
  it.each([
    [162, 342],
    [350, 170],
    [180, 0],
    [360, 180],
    [0, null],
    [undefined, null],
    [-1, null],
  ])('with its lens towards %s watches traffic heading %s', async (lensDeg, bearingDeg) => {
    expect(await hazardsOf(camera({ lensDeg }))).toMatchObject([
      { id: 'trafikverket:camera:09001', type: 'camera', bearingDeg },
    ]);
  });

  it.each([
    ['E4', 'E4'],
    ['55', '55'],
    ['Provleden', null],
    [undefined, null],
  ])('on %s has the road number %s', async (road, roadNumber) => {
    expect(await hazardsOf(camera({ road }))).toMatchObject([{ roadNumber }]);
  });

  it('without an id gets a stable one, other than that of its twin on the same pole', async () => {
    const pair = [90, 270].map((lensDeg) => camera({ id: undefined, lensDeg }));
    const hazards = await hazardsOf(...pair);
    expect(hazards).toHaveLength(2);
    expect(await hazardsOf(pair[1])).toEqual([hazards[1]]);
  });

  it('is silent when deleted', async () => {
    const feed = answeredWith(
      FEED,
      trafikverketReply({ TrafficSafetyCamera: [{ ...camera(), Deleted: true }, camera({ id: '2' })] }),
    );
    await feed.refresh();
    expect(feed.hazards).toMatchObject([{ id: 'trafikverket:camera:2' }]);
  });
});
