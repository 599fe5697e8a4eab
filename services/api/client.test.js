import { AxiosError } from 'axios';
import * as z from 'zod';

import { FakeServer } from '../../test/FakeServer';
import { createApiClient } from './client';

const schema = z.object({ text: z.string() });

let server;

function postForm(signal) {
  const client = createApiClient({ baseUrl: 'https://api.test', adapter: server.adapter });
  return client.postModelForm('/model', { form: new FormData(), schema, signal });
}

beforeEach(() => {
  server = new FakeServer();
});

it('waits 45 seconds for an answer', async () => {
  server.respond('/model', { text: 'answer' });

  await postForm();

  expect(server.requests[0].timeout).toBe(45_000);
});

it.each([
  ['a 502', { status: 502, data: { code: 'invalidModelOutput', message: '' } }],
  ['a 200 that fails the schema', { data: { text: 7 } }],
])('uses the second answer after %s', async (_kind, firstResponse) => {
  const responses = [firstResponse, { data: { text: 'answer' } }];
  server.handle('/model', () => responses.shift());

  await expect(postForm()).resolves.toEqual({ text: 'answer' });
});

it('requests invalid output twice and no more', async () => {
  server.respond('/model', {});

  await expect(postForm()).rejects.toMatchObject({ code: 'invalidModelOutput' });

  expect(server.requests).toHaveLength(2);
});

it('does not retry another failure', async () => {
  server.respondWithError('/model', 503, 'upstreamUnavailable');

  await expect(postForm()).rejects.toMatchObject({ code: 'upstreamUnavailable' });

  expect(server.requests).toHaveLength(1);
});

it.each([
  [413, 'payloadTooLarge'],
  [429, 'dailyLimitReached'],
  [502, 'serverError'],
  [504, 'upstreamTimeout'],
])('reports the HTML page of a proxy with status %d as %s', async (status, code) => {
  server.respond('/model', '<html></html>', status);

  await expect(postForm()).rejects.toMatchObject({ code });
});

it('reports an unreachable server as a network error', async () => {
  await expect(postForm()).rejects.toMatchObject({ code: 'networkError' });
});

it('reports a timeout', async () => {
  server.handle('/model', () => Promise.reject(new AxiosError('', AxiosError.ECONNABORTED)));

  await expect(postForm()).rejects.toMatchObject({ code: 'timeout' });
});

it('reports a cancellation', async () => {
  const controller = new AbortController();
  server.handle('/model', () => controller.abort());

  await expect(postForm(controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
});
