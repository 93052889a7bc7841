import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createApp } from './app.ts';
import { serverSettings } from './settings.ts';

const PROXY = '127.0.0.1';
const FLOODER = '203.0.113.1';
const TESTER = '203.0.113.2';
const forged = (count) => `198.51.100.${count}`;

/** Requests are injected: no socket is opened to or from any of these addresses. */
async function openApp(env = { RATE_LIMIT_PER_MINUTE: '5' }) {
  const store = { save: async () => {}, check: async () => {} };
  const app = await createApp(store, serverSettings.parse({ DATABASE_URL: 'postgres://', ...env }));
  const send = (remoteAddress, forwardedFor) =>
    app.inject({
      method: 'POST',
      url: '/feedback',
      remoteAddress,
      headers: forwardedFor ? { 'X-Forwarded-For': forwardedFor } : {},
      payload: { kind: 'missed', type: 'animal', occurredAt: '2027-01-12T06:10:00Z' },
    });
  return { app, send };
}

async function acceptedOf(tries, send) {
  const replies = await Promise.all(range(tries).map(send));
  return replies.filter(({ statusCode }) => statusCode === 204).length;
}

test('lets 600 items through at once by default, then says when to come back', async () => {
  const { app, send } = await openApp({});
  expect(await acceptedOf(600, () => send(TESTER))).toBe(600);
  const refusal = await send(TESTER);
  expect(refusal.statusCode).toBe(429);
  expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(0);
  expect((await app.inject({ url: '/health', remoteAddress: TESTER })).statusCode).toBe(200);
});

test('ignores a forged header that comes straight from the internet', async () => {
  const { send } = await openApp();
  expect(await acceptedOf(50, (count) => send(FLOODER, forged(count)))).toBe(5);
});

test.each([PROXY, '::1', '::ffff:172.17.0.1', '10.0.0.5'])(
  'stops a forger behind the proxy at %s, and still serves the others',
  async (proxy) => {
    const { send } = await openApp();
    expect(await acceptedOf(50, (count) => send(proxy, `${forged(count)}, ${FLOODER}`))).toBe(5);
    expect(await acceptedOf(5, () => send(proxy, TESTER))).toBe(5);
  },
);

test('does not take a private address behind the proxy for a second proxy', async () => {
  const { send } = await openApp();
  expect(await acceptedOf(50, (count) => send(PROXY, `${forged(count)}, 192.168.1.9`))).toBe(5);
});

test('caps a forger on the private network who poses as a proxy', async () => {
  const { send } = await openApp();
  expect(await acceptedOf(50, (count) => send(PROXY, forged(count)))).toBe(15);
});

test('believes named proxies for any number of senders, and no other peer', async () => {
  const { send } = await openApp({ RATE_LIMIT_PER_MINUTE: '5', TRUSTED_PROXIES: '10.0.0.0/24, 192.0.2.1' });
  expect(await acceptedOf(50, (count) => send('10.0.0.5', `198.51.100.${count}, 192.0.2.1`))).toBe(50);
  expect(await acceptedOf(50, (count) => send(PROXY, forged(count)))).toBe(5);
});

test('counts the addresses of one IPv6 network as one sender', async () => {
  const { send } = await openApp();
  expect(await acceptedOf(50, (count) => send(`2001:db8::${count}`))).toBe(5);
});

test.each(['nonsense', ',', 'fe80::1%eth0', '::ffff:1.2.3.4%1'])(
  'serves a request forwarded for "%s"',
  async (text) => {
    const { send } = await openApp();
    expect((await send(PROXY, text)).statusCode).toBe(204);
  },
);
