import { describe, expect, test } from 'vitest';
import { openApp, SYSTEMS } from './handset/handset.ts';

describe.each(SYSTEMS)('%s', (os) => {
  test('each request shows in the permission state as soon as it has been answered', async () => {
    const phone = await openApp(os, { access: { scope: 'unasked', notifications: 'unasked' } });
    const { permissions } = phone.services.device;
    const seen = [permissions.state.get()];
    for (const permission of ['whileUsing', 'always', 'notifications']) {
      void permissions.request(permission).then(() => seen.push(permissions.state.get()));
      await phone.pass(1);
    }
    expect(seen.map(({ location, notifications }) => [location, notifications])).toEqual([
      ['undetermined', 'undetermined'],
      ['whileUsing', 'undetermined'],
      ['always', 'undetermined'],
      ['always', 'granted'],
    ]);
    expect([phone.status.state, phone.gps.rate]).toEqual(['armed', 'low']);
  });

  test('what was changed in the system settings is known on return', async () => {
    const phone = await openApp(os, { access: { scope: 'always' } });
    phone.lock();
    Object.assign(phone.access, { scope: 'denied', notifications: 'denied' });
    phone.languages = ['sv'];
    await phone.unlock();
    const { permissions, language } = phone.services.device;
    expect(permissions.state.get()).toMatchObject({ location: 'denied', notifications: 'denied' });
    expect([language.get(), phone.status.canStart, phone.gps.rate]).toEqual(['sv', false, 'off']);
  });

  test('the network counts as there although its probe is off', async () => {
    const phone = await openApp(os);
    const { online } = phone.services.device;
    expect(online.get()).toBe(true);
    phone.connected = false;
    phone.events.emit('network');
    expect(online.get()).toBe(false);
  });

  test('a drive contacts only the providers, without cookies, and stores nothing in a backup', async () => {
    const prepare = ({ buildSettings }) =>
      Object.assign(buildSettings, {
        TRAFIKVERKET_URL: 'https://proxy.invalid/v2/data.json',
        FEEDBACK_URL: 'https://feedback.invalid/feedback',
      });
    const phone = await openApp(os, { prepare });
    await phone.startAndLock();
    await phone.drive(90, 400);
    const requests = phone.requests.map(({ url, credentials }) => `${new URL(url).host} ${credentials}`);
    expect([...new Set(requests)]).toEqual(['proxy.invalid omit', expect.stringMatching(/\.smhi\.se omit$/)]);
    expect(phone.requests[0].body).toContain('"invented"');
    expect(phone.databaseIsBackedUp).toBe(false);
    expect(phone.services.roads).not.toBeNull();
  });
});

test.each([
  ['android', 'location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ['android', 'voice', 'app settings'],
  ['android', 'store', 'https://play.google.com/store/apps/details?id=org.example.roadalert'],
  ['ios', 'location', 'app settings'],
  ['ios', 'store', 'https://apps.apple.com/se/'],
])('on %s, the %s page is the nearest that the phone has: %s', async (os, page, opened) => {
  const phone = await openApp(os);
  await phone.services.device.permissions.openSystemSettings(page);
  expect(phone.opened).toEqual([opened]);
});
