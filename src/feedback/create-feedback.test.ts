import { describe, expect, test, vi } from 'vitest';
import { MemoryFeedbackSender } from '../../dev/stand-ins/memory-feedback-sender.ts';
import { hazard, openScene, station } from '../../test/support/scene.ts';

/** An ended trip with three warnings: an accident, a station's freeze risk and an animal. */
async function afterTrip({ betaOn = true, answered = true } = {}) {
  const network = { online: true };
  const sender = new MemoryFeedbackSender(() => network.online);
  const scene = await openScene({
    hazards: [
      hazard('accident', 2000, { id: 'invented:väg-1', stationId: 'station-4000' }),
      hazard('animal', 6000),
    ],
    stations: [station(0, { roadTempC: 9 }), station(4000)],
    settings: { betaOn },
    platform: { feedbackSender: sender },
  });
  await scene.start();
  await scene.driveTo(6000);
  await scene.stop();
  const { feedback, settings, trips } = scene.services;
  const [trip] = await scene.trips();
  if (answered) for (const { id } of trip.warnings) await feedback.answer(id, 'wrong');
  const detail = () => trips.detail(trip.id);
  const unsent = async () => feedback.unsent(await detail());
  const tapSend = async () => feedback.send(await unsent());
  const whileFirstIsInFlight = (act) => vi.spyOn(sender, 'send').mockImplementationOnce(act);
  return {
    scene,
    network,
    sender,
    feedback,
    settings,
    trips,
    trip,
    detail,
    unsent,
    tapSend,
    whileFirstIsInFlight,
  };
}

const bodies = (items) => items.map(({ body }) => body);
const payloads = (items) => items.map(({ body }) => JSON.parse(body));

describe('answers', () => {
  test('an unanswered warning gives nothing to send', async () => {
    const { unsent } = await afterTrip({ answered: false });
    expect(await unsent()).toEqual([]);
  });

  test('a body holds only an id, the time and the answer, and waits for Send', async () => {
    const { unsent, trip, sender } = await afterTrip();
    expect(payloads(await unsent())).toEqual(
      [{ hazardId: 'invented:väg-1' }, { stationId: 'station-4000' }, { hazardId: 'animal-6000' }].map(
        (id, index) => ({
          kind: 'warning',
          ...id,
          spokenAt: new Date(trip.warnings[index].spokenAtMs).toISOString(),
          answer: 'wrong',
        }),
      ),
    );
    expect(sender.attempts).toEqual([]);
  });

  test('a sent answer becomes unsent when changed, but not when repeated', async () => {
    const { feedback, trip, unsent, tapSend } = await afterTrip();
    await tapSend();
    await feedback.answer(trip.warnings[0].id, 'wrong');
    await feedback.answer(trip.warnings[1].id, 'correct');
    expect(await unsent()).toMatchObject([{ id: trip.warnings[1].id }]);
  });
});

describe('missed hazards', () => {
  test('name the station that was nearest at the time, from the first moment to the last', async () => {
    const { feedback, trip, unsent } = await afterTrip({ answered: false });
    await feedback.reportMissed(trip.id, 'slippery', trip.startedAtMs);
    await feedback.reportMissed(trip.id, 'animal', trip.endedAtMs);
    expect(payloads(await unsent())).toMatchObject([
      { type: 'slippery', nearestStationId: 'station-0' },
      { type: 'animal', nearestStationId: 'station-4000' },
    ]);
  });

  test('are sent without a station if the trip was driven with Beta-test off', async () => {
    const { feedback, settings, trip, unsent, tapSend } = await afterTrip({ betaOn: false, answered: false });
    await settings.change({ betaOn: true });
    await feedback.reportMissed(trip.id, 'camera', trip.startedAtMs + 60_000);
    await tapSend();
    expect(payloads(await feedback.sent())).toEqual([
      { kind: 'missed', type: 'camera', occurredAt: '2027-01-12T06:01:00.000Z' },
    ]);
    expect(await unsent()).toEqual([]);
  });

  test('must lie within their trip', async () => {
    const { feedback, trip } = await afterTrip();
    for (const atMs of [trip.startedAtMs - 1, trip.endedAtMs + 1, NaN]) {
      await expect(feedback.reportMissed(trip.id, 'animal', atMs)).rejects.toThrow('within its trip');
    }
  });

  test('are not sent once deleted, even from an older preview', async () => {
    const { feedback, trip, unsent, sender } = await afterTrip({ answered: false });
    await feedback.reportMissed(trip.id, 'animal', trip.endedAtMs);
    const preview = await unsent();
    await feedback.deleteMissed(preview[0].id);
    expect(await feedback.send(preview)).toEqual({ sent: 0, failed: 0 });
    expect(sender.attempts).toEqual([]);
  });
});

describe('Send', () => {
  test('sends the bytes of the preview, and keeps a log that outlives the trip', async () => {
    const { scene, feedback, trips, sender, unsent, detail } = await afterTrip();
    const preview = await unsent();
    expect(await feedback.send(preview)).toEqual({ sent: 3, failed: 0 });
    expect(sender.received.get()).toEqual(bodies(preview));
    expect((await detail()).warnings.map(({ sentAtMs }) => sentAtMs)).toEqual(Array(3).fill(scene.nowMs));

    await trips.deleteAll();
    expect(bodies(await feedback.sent())).toEqual(bodies(preview).reverse());
    await feedback.clearSent();
    expect(await feedback.sent()).toEqual([]);
  });

  test('keeps a refused item and goes on with the others', async () => {
    const { feedback, trip, unsent, tapSend, whileFirstIsInFlight } = await afterTrip();
    whileFirstIsInFlight(() => Promise.reject(new Error('400')));
    expect(await tapSend()).toEqual({ sent: 2, failed: 1 });
    expect(await unsent()).toMatchObject([{ id: trip.warnings[0].id }]);
    expect(await feedback.sent()).toHaveLength(2);
  });

  test('gives up after one try on a dead network, until the next tap', async () => {
    const { scene, network, sender, tapSend } = await afterTrip();
    network.online = false;
    expect(await tapSend()).toEqual({ sent: 0, failed: 3 });
    network.online = true;
    await scene.wait(3600);
    expect(sender.attempts).toHaveLength(1);
    expect(await tapSend()).toEqual({ sent: 3, failed: 0 });
  });

  test.each([
    { online: true, attempts: 3 },
    { online: false, attempts: 1 },
  ])('takes a double tap for one (online: $online)', async ({ online, attempts }) => {
    const { feedback, network, sender, unsent } = await afterTrip();
    network.online = online;
    const preview = await unsent();
    const [first, second] = await Promise.all([feedback.send(preview), feedback.send([...preview])]);
    expect(second).toEqual(first);
    expect(sender.attempts).toHaveLength(attempts);
  });

  test('sends nothing twice from overlapping or outdated previews', async () => {
    const { feedback, sender, unsent } = await afterTrip();
    const preview = await unsent();
    await Promise.all([feedback.send(preview.slice(0, 2)), feedback.send(preview)]);
    await feedback.send(preview);
    expect(sender.attempts).toEqual(bodies(preview));
  });

  test('leaves an answer unsent if it changed in flight, and logs what did leave', async () => {
    const { feedback, trip, unsent, tapSend, whileFirstIsInFlight } = await afterTrip();
    whileFirstIsInFlight(() => feedback.answer(trip.warnings[0].id, 'correct'));
    await tapSend();
    expect(payloads(await unsent())).toMatchObject([{ hazardId: 'invented:väg-1', answer: 'correct' }]);
    expect(payloads(await feedback.sent()).at(-1)).toMatchObject({
      hazardId: 'invented:väg-1',
      answer: 'wrong',
    });
  });

  test('stops when the trip is deleted', async () => {
    const { trips, tapSend, whileFirstIsInFlight } = await afterTrip();
    const send = whileFirstIsInFlight(() => trips.deleteAll());
    expect(await tapSend()).toEqual({ sent: 1, failed: 0 });
    expect(send).toHaveBeenCalledOnce();
  });

  test('stops when Beta-test is turned off, and sends nothing while it is off', async () => {
    const { settings, tapSend, whileFirstIsInFlight } = await afterTrip();
    const send = whileFirstIsInFlight(() => settings.change({ betaOn: false }));
    expect(await tapSend()).toEqual({ sent: 1, failed: 2 });
    expect(await tapSend()).toEqual({ sent: 0, failed: 2 });
    expect(send).toHaveBeenCalledOnce();
  });
});
