import { expect, test } from 'vitest';
import { readSettings, serverSettings } from './settings.ts';

test.each([
  'postgres://user:open%2Fsesame@db.example:5432/feedback?sslmode=verify-full',
  'postgresql:///feedback?host=/var/run/postgresql',
])('needs only an address such as %s, and then listens on loopback', (DATABASE_URL) => {
  expect(readSettings(serverSettings, { DATABASE_URL, PORT: '' })).toEqual({
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: 3000,
    RATE_LIMIT_PER_MINUTE: 600,
  });
});

test.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL is not set'],
  [{ DATABASE_URL: 'feedback' }, 'DATABASE_URL must look like'],
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ PORT: '70000' }, 'PORT must be a whole number'],
  [{ RATE_LIMIT_PER_MINUTE: '0' }, 'RATE_LIMIT_PER_MINUTE must be a whole number'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list IP addresses'],
])('refuses %j by name', (env, cause) => {
  expect(() => readSettings(serverSettings, env)).toThrow(cause);
});

test.each(['open/sesame', '1#sesame', 'a?sesame', 'a@sesame/b'])(
  'asks for the password %s to be encoded, without showing it',
  (password) => {
    const read = () =>
      readSettings(serverSettings, { DATABASE_URL: `postgres://user:${password}@db.example/a` });
    expect(read).toThrow('percent-encoded');
    expect(read).not.toThrow('sesame');
  },
);
