import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buildExchange } from '../../test/buildMessage';
import { TEST_NOW } from '../../test/factories';
import { createMemoryPhotoFiles } from '../../test/memoryFiles';
import { press } from '../../test/renderApp';
import { listChatForms, renderAssistant } from '../../test/renderAssistant';

const buildLongThread = () => Array.from({ length: 100 }, () => buildExchange()).flat();

it('sends a suggested question from the empty thread', async () => {
  const app = await renderAssistant();

  await press(app, 'How short should I mow now?');

  expect(listChatForms(app)[0].get('text')).toBe('How short should I mow now?');
});

it('renders a list and bold text without their marks', async () => {
  const messages = buildExchange({ reply: { text: '- Mow **high** today' } });

  await renderAssistant({ data: { messages } });

  expect(screen.getByText('Mow high today')).toBeOnTheScreen();
  expect(screen.getByText('high')).toHaveStyle({ fontFamily: 'Inter_600SemiBold' });
});

it('names an earlier day once', async () => {
  const now = subDays(TEST_NOW, 1);

  await renderAssistant({
    data: { messages: buildExchange({ question: { now }, reply: { now } }) },
  });

  expect(screen.getAllByText('Yesterday')).toHaveLength(1);
});

it('renders only the newest messages of a long thread', async () => {
  await renderAssistant({ data: { messages: buildLongThread() } });

  expect(screen.getAllByText('Once or twice a week.').length).toBeLessThan(25);
});

it('loads one older page at the top of the thread', async () => {
  const app = await renderAssistant({ data: { messages: buildLongThread() } });

  fireEvent(screen.getByTestId('message-list'), 'endReached');

  expect(app.stores.messages.getState().records).toHaveLength(100);
});

it('deletes the photos of unloaded messages too when it is cleared', async () => {
  const oldExchange = buildExchange({ question: { imageFileName: 'old.jpg' } });
  const photoFiles = createMemoryPhotoFiles(['old.jpg', 'scan.jpg']);
  const data = { messages: [...buildLongThread(), ...oldExchange] };
  const app = await renderAssistant({ data, photoFiles });

  await press(app, 'Clear conversation');
  await press(app, 'Delete');

  expect([...photoFiles.fileNames]).toEqual(['scan.jpg']);
});

it('is kept when clearing is cancelled', async () => {
  const app = await renderAssistant({ data: { messages: buildExchange() } });

  await press(app, 'Clear conversation');
  await press(app, 'Cancel');

  expect(screen.getByText('Once or twice a week.')).toBeOnTheScreen();
});
