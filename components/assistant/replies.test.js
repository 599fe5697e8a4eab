import { act, screen } from '@testing-library/react-native';

import { buildExchange, buildMessage } from '../../test/buildMessage';
import { buildChatStream, FakeChatStream } from '../../test/FakeChatStream';
import { advanceTime, press } from '../../test/renderApp';
import {
  askQuestion,
  listChatForms,
  QUESTION,
  renderAssistant,
  REPLY,
} from '../../test/renderAssistant';

async function renderPendingReply() {
  const app = await renderAssistant();
  const stream = new FakeChatStream(app.services.server);
  await askQuestion(app);
  await advanceTime(1000);
  return { ...app, stream };
}

async function renderFailedQuestion(status, code) {
  const app = await renderAssistant();
  app.services.server.respondWithError('/chat', status, code);
  await askQuestion(app);
  return app;
}

const listTexts = (app) => app.stores.messages.getState().records.map(({ text }) => text);

it('shows that it is waiting for the first word', async () => {
  await renderPendingReply();

  expect(screen.getByRole('progressbar', { name: 'Writing an answer' })).toBeOnTheScreen();
});

it('shows the first words before the reply is complete', async () => {
  const { stream } = await renderPendingReply();

  act(() => stream.sendDelta('Wait until'));

  expect(screen.getByText('Wait until')).toBeOnTheScreen();
});

it('counts a complete reply', async () => {
  await askQuestion(await renderAssistant());

  expect(screen.getByText('2 messages left')).toBeOnTheScreen();
});

it('sends the earlier turns with a question', async () => {
  const app = await renderAssistant({ data: { messages: buildExchange() } });

  await askQuestion(app);

  expect(JSON.parse(listChatForms(app)[0].get('previousMessages'))).toEqual([
    { role: 'user', text: 'How often should I water?' },
    { role: 'assistant', text: 'Once or twice a week.' },
  ]);
});

it.each([
  ['Spot-treat with triclopyr.', 1],
  ['Dig it out by hand.', 0],
])('follows "%s" with %i herbicide warnings', async (text, expectedCount) => {
  const app = await renderAssistant();
  app.services.server.respond('/chat', buildChatStream(text));

  await askQuestion(app);

  expect(screen.queryAllByText(/children and pets/)).toHaveLength(expectedCount);
});

describe('Stop', () => {
  it('keeps and counts the text that has shown', async () => {
    const app = await renderPendingReply();
    act(() => app.stream.sendDelta('Wait until'));

    await press(app, 'Stop');

    expect(listTexts(app)).toEqual(['Wait until', QUESTION]);
    expect(screen.getByText('2 messages left')).toBeOnTheScreen();
  });

  it('counts nothing before the first word', async () => {
    const app = await renderPendingReply();

    await press(app, 'Stop');

    expect(screen.getByText('Not answered')).toBeOnTheScreen();
    expect(screen.getByText('3 messages left')).toBeOnTheScreen();
  });

  it('ignores the second press of a double tap on Send', async () => {
    const app = await renderAssistant();
    const stream = new FakeChatStream(app.services.server);
    await askQuestion(app);

    await press(app, 'Stop');
    act(() => stream.sendDelta('Wait until'));

    expect(screen.getByText('Wait until')).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  it('is explained and spends no message', async () => {
    await renderFailedQuestion(503, 'upstreamUnavailable');

    expect(screen.getByText(/unavailable right now/)).toBeOnTheScreen();
    expect(screen.getByText('3 messages left')).toBeOnTheScreen();
  });

  it('discards the text of a broken stream', async () => {
    const app = await renderPendingReply();
    act(() => app.stream.sendDelta('Wait until'));

    await act(async () => app.stream.closeConnection());

    expect(screen.queryByText('Wait until')).toBeNull();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('is answered on Retry without repeating the question', async () => {
    const app = await renderFailedQuestion(503, 'upstreamUnavailable');
    app.services.server.respond('/chat', buildChatStream(REPLY));

    await press(app, 'Retry');

    expect(listTexts(app)).toEqual([REPLY, QUESTION]);
  });

  it('moves an earlier question to the end on Retry', async () => {
    const messages = [...buildExchange(), buildMessage({ text: QUESTION })];
    const app = await renderAssistant({ data: { messages } });

    await press(app, 'Retry');

    expect(listTexts(app)).toEqual([REPLY, QUESTION, messages[0].text, messages[1].text]);
  });

  it('opens the paywall on a 429', async () => {
    await renderFailedQuestion(429, 'dailyLimitReached');

    expect(screen.getByText(/Premium doesn't lift this limit/)).toBeOnTheScreen();
  });

  it('shows Retry after the app was killed during a reply', async () => {
    const { services, stream } = await renderPendingReply();
    act(() => stream.sendDelta('Wait until'));
    screen.unmount();

    await renderAssistant({ services });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.getByText('3 messages left')).toBeOnTheScreen();
  });
});

it('drops a reply that ends after the thread was cleared', async () => {
  const app = await renderPendingReply();
  await press(app, 'Clear conversation');
  await press(app, 'Delete');

  await act(async () => app.stream.closeConnection(buildChatStream(REPLY)));

  expect(listTexts(app)).toEqual([]);
});
