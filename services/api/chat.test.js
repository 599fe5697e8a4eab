import { buildMessage } from '../../test/buildMessage';
import { buildProfile } from '../../test/factories';
import { FakeChatStream } from '../../test/FakeChatStream';
import { FakeServer } from '../../test/FakeServer';
import { createMemoryPhotoFiles } from '../../test/memoryFiles';
import { createApi } from './createApi';

/** `outcome` resolves to the reply's text or to the error's code. */
async function startRequest(server = new FakeServer(), stream = new FakeChatStream(server)) {
  jest.useFakeTimers();
  const photoFiles = createMemoryPhotoFiles();
  const api = createApi({ baseUrl: 'https://api.test', photoFiles, adapter: server.adapter });
  const controller = new AbortController();
  const onText = jest.fn();
  const outcome = api
    .streamReply({
      question: buildMessage(),
      previousMessages: [],
      scanResult: null,
      profile: buildProfile(),
      signal: controller.signal,
      onText,
    })
    .catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(0);
  return { server, stream, controller, onText, outcome };
}

it('reports the text so far after each delta', async () => {
  const { stream, onText } = await startRequest();

  stream.sendDelta('Water ');
  stream.sendDelta('deeply.');

  expect(onText.mock.calls.flat()).toEqual(['', 'Water ', 'Water deeply.']);
});

it('reads an event that arrives in two parts', async () => {
  const { stream, outcome } = await startRequest();

  stream.sendRawText('event: delta\ndata: {"te');
  stream.sendRawText('xt":"Mow high."}\n\n');
  stream.finishReply();

  expect(await outcome).toBe('Mow high.');
});

it('fails when the stream ends without a done event', async () => {
  const { stream, outcome } = await startRequest();

  stream.sendDelta('Water ');
  stream.closeConnection();

  expect(await outcome).toBe('networkError');
});

it('fails with the code of an error event', async () => {
  const { stream, outcome } = await startRequest();

  stream.sendDelta('Water ');
  stream.failReply('upstreamUnavailable');

  expect(await outcome).toBe('upstreamUnavailable');
});

it('times out after 45 s without a first word', async () => {
  const { outcome } = await startRequest();

  await jest.advanceTimersByTimeAsync(45_000);

  expect(await outcome).toBe('timeout');
});

it('times out 45 s after the last word', async () => {
  const { stream, outcome } = await startRequest();

  stream.sendDelta('Water ');
  await jest.advanceTimersByTimeAsync(45_000);

  expect(await outcome).toBe('timeout');
});

it('does not time out while words keep arriving', async () => {
  const { stream, outcome } = await startRequest();

  for (const word of ['Water ', 'less ', 'often.']) {
    await jest.advanceTimersByTimeAsync(44_000);
    stream.sendDelta(word);
  }
  stream.finishReply();

  expect(await outcome).toBe('Water less often.');
});

it('replaces invalid output with the reply of a second request', async () => {
  const { stream, outcome } = await startRequest();
  stream.sendDelta('Garbled');
  stream.failReply('invalidModelOutput');
  await jest.advanceTimersByTimeAsync(0);

  stream.sendDelta('Mow high.');
  stream.finishReply();

  expect(await outcome).toBe('Mow high.');
});

it.each([
  ['an empty reply', 'event: done\ndata: {}\n\n', 200],
  ['a delta that is not JSON', 'event: delta\ndata: {\n\nevent: done\ndata: {}\n\n', 200],
  ['a 502', { code: 'invalidModelOutput', message: 'Invalid output.' }, 502],
])('fails after two requests that give %s', async (_description, body, status) => {
  const server = new FakeServer();
  server.respond('/chat', body, status);

  const { outcome } = await startRequest(server, null);

  expect(await outcome).toBe('invalidModelOutput');
  expect(server.requests).toHaveLength(2);
});

it('reports no text after it is cancelled', async () => {
  const { stream, controller, onText, outcome } = await startRequest();

  controller.abort();
  stream.sendDelta('Late');

  expect(await outcome).toBe('cancelled');
  expect(onText).not.toHaveBeenCalledWith('Late');
});
