import { fireEvent, screen } from '@testing-library/react-native';

import { buildChatStream } from './FakeChatStream';
import { FakeServer } from './FakeServer';
import { advanceTime, press, renderApp } from './renderApp';

export const QUESTION = 'Can I mow wet grass?';
export const REPLY = 'Wait until it is dry.';

/** Opens the Assistant tab with a server that replies with REPLY. Options are as for renderApp. */
export function renderAssistant(options) {
  const server = new FakeServer();
  server.respond('/chat', buildChatStream(REPLY));
  return renderApp({ server, route: ['Main', { screen: 'Assistant' }], ...options });
}

export const getInput = () => screen.getByLabelText('Ask about your lawn');

export async function askQuestion(app, text = QUESTION) {
  fireEvent.changeText(getInput(), text);
  await press(app, 'Send');
  await advanceTime(0);
}

export function listChatForms(app) {
  return app.services.server.requests.filter(({ url }) => url === '/chat').map(({ data }) => data);
}
