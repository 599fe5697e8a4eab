import { buildExchange } from '../test/buildMessage';
import { choosePhoto, expect, openApp, press, setScenarios, test } from './support/app';
import { createLawnPhoto } from './support/photos';

const QUESTION = 'How often should I water?';
const FIRST_WORDS = /Water deeply/;
const LAST_WORDS = /run a health scan/;

const getInput = (page) => page.getByRole('textbox', { name: 'Ask about your lawn' });

async function openAssistant(page, data) {
  await openApp(page, data);
  await press(page, 'Assistant', 'tab');
}

async function askQuestion(page) {
  await getInput(page).fill(QUESTION);
  await press(page, 'Send');
}

test('a reply shows while it is still arriving, then counts once', async ({ page }) => {
  await openAssistant(page);

  await askQuestion(page);

  // Polls on every frame, as the partial reply is on screen only briefly.
  await page.waitForFunction(() => {
    const threadText = document.querySelector('[data-testid="message-list"]').textContent;
    return threadText.includes('Water') && !threadText.includes('health scan');
  });
  await expect(page.getByText(LAST_WORDS)).toBeVisible();
  await expect(page.getByText('2 messages left', { exact: true })).toBeVisible();
});

test('a question with a photo is still there after a restart', async ({ page }) => {
  await openAssistant(page);
  await press(page, 'Add a photo');
  await choosePhoto(page, await createLawnPhoto(page));
  await expect(page.getByText('Your photo')).toBeVisible();
  await askQuestion(page);
  await expect(page.getByText('2 messages left', { exact: true })).toBeVisible();

  await page.reload();
  await press(page, 'Assistant', 'tab');

  await expect(page.getByRole('img', { name: 'Your photo' }).first()).toBeVisible();
  await expect(page.getByText(FIRST_WORDS)).toBeVisible();
});

test('a broken stream spends no message and can be retried', async ({ page }) => {
  await setScenarios(page, { model: 'brokenStream' });
  await openAssistant(page);
  await askQuestion(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByText('3 messages left', { exact: true })).toBeVisible();

  await setScenarios(page, { model: 'valid' });
  await press(page, 'Retry');

  await expect(page.getByText(LAST_WORDS)).toBeVisible();
});

test('acceptance check 11: offline, the assistant is disabled and the schedule is editable', async ({
  page,
  context,
}) => {
  await openAssistant(page);

  await context.setOffline(true);

  await expect(page.getByText("You're offline. Reconnect to ask.")).toBeVisible();
  await expect(getInput(page)).not.toBeEditable();

  await press(page, 'Schedule', 'tab');
  await press(page, 'Add task');
  await page.getByRole('textbox', { name: 'Title' }).fill('Edge paths');
  await press(page, 'Save');
  await expect(page.getByRole('checkbox', { name: /Edge paths/ }).last()).toBeVisible();
});

test('scrolling up reaches the first message of a long thread', async ({ page }) => {
  const firstExchange = buildExchange({ question: { text: 'The first question' } });
  const messages = [...Array.from({ length: 60 }, () => buildExchange()), firstExchange].flat();
  await openAssistant(page, { messages });
  await page.getByTestId('message-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('The first question')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
