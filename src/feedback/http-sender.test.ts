import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ReceiverUnavailableError } from './feedback.ts';
import { createHttpFeedbackSender } from './http-sender.ts';

const BODY = '{"hazardId":"invented:väg-1"}';
const url = 'https://feedback.example/feedback';

async function senderAnswered(status) {
  const received = [];
  const server = createServer(async (request, reply) => {
    received.push([request.method, request.headers['content-type'], await text(request)]);
    reply.writeHead(request.url === '/feedback' ? status : 200, { Location: '/welcome' }).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  const sender = createHttpFeedbackSender({
    url: `http://127.0.0.1:${server.address().port}/feedback`,
    fetch,
  });
  return { sender, received };
}

test.each([200, 201, 204])('posts the very bytes once, and takes %i for success', async (status) => {
  const { sender, received } = await senderAnswered(status);
  await sender.send(BODY);
  expect(received).toEqual([['POST', 'application/json', BODY]]);
});

test.each([
  [400, false],
  [500, false],
  [302, true],
  [307, true],
  [429, true],
  [503, true],
])('fails on %i with no second request (ends the whole send: %s)', async (status, endsSend) => {
  const { sender, received } = await senderAnswered(status);
  await expect(sender.send(BODY)).rejects.toSatisfy(
    (error) => error instanceof ReceiverUnavailableError === endsSend,
  );
  expect(received).toHaveLength(1);
});

test('gives up after ten seconds without a reply', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const hang = (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  const onFailure = vi.fn();
  createHttpFeedbackSender({ url, fetch: hang }).send(BODY).catch(onFailure);
  await vi.advanceTimersByTimeAsync(9999);
  expect(onFailure).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.any(ReceiverUnavailableError));
});

test('sends no cookies', async () => {
  const fetch = vi.fn(async () => new Response());
  await createHttpFeedbackSender({ url, fetch }).send(BODY);
  expect(fetch).toHaveBeenCalledWith(url, expect.objectContaining({ credentials: 'omit' }));
});

test.each([
  [url, 'feedback.example'],
  ['http://localhost:3000/feedback', 'localhost:3000'],
  ['http://[::1]/feedback', '[::1]'],
])('accepts %s and names its host', (url, host) => {
  expect(createHttpFeedbackSender({ url, fetch: vi.fn() }).host).toBe(host);
});

test.each([
  'http://feedback.example/',
  'http://localhost.example/',
  'http://localhost@a.example/',
  'ftp://localhost/',
])('refuses %s', (url) => {
  expect(() => createHttpFeedbackSender({ url, fetch: vi.fn() })).toThrow('https://');
});
