import { subDays } from 'date-fns/subDays';

import { buildExchange, buildMessage } from '../../test/buildMessage';
import { buildScan, buildScanResult } from '../../test/buildScan';
import { choosePhoto, expect, press, setScenarios, test } from '../support/app';
import { createLawnPhoto } from '../support/photos';
import { captureScreen, openApp, translate } from './capture';

const HERBICIDE_REPLY = `### Dandelion control
Spot-treat in autumn with a **broadleaf weedkiller**:

- Spray on a dry, still day.
  - Don't mow for two days.
- Lift single plants by hand.`;

const getInput = (page) => page.getByRole('textbox', { name: translate('assistant.placeholder') });

async function openAssistant(page, data) {
  await openApp(page, data);
  await press(page, translate('tabs.assistant'), 'tab');
}

async function askQuestion(page) {
  await getInput(page).fill('This patch by the drive went brown. What is it?');
  await press(page, translate('assistant.send'));
}

test('a question with a photo', async ({ page }) => {
  await openAssistant(page);
  await captureScreen(page, 'assistant-empty');
  await press(page, translate('assistant.addPhoto'));
  await captureScreen(page, 'assistant-photo-sheet');
  const photo = await createLawnPhoto(page, { color: 'brown' });
  await choosePhoto(page, photo, translate('photos.library'));
  await expect(page.getByText(translate('assistant.photo'), { exact: true })).toBeVisible();
  await captureScreen(page, 'assistant-draft');
  await askQuestion(page);
  await expect(page.getByText(/health scan/)).toBeVisible();
  await captureScreen(page, 'assistant-reply');
  await press(page, translate('assistant.clear'));
  await captureScreen(page, 'assistant-clear');
});

test('waiting and failure', async ({ page }) => {
  await setScenarios(page, { model: 'delayed' });
  await openAssistant(page);
  await askQuestion(page);
  await captureScreen(page, 'assistant-waiting');
  await press(page, translate('assistant.stop'));
  await setScenarios(page, { model: 'unavailable' });
  await askQuestion(page);
  await getInput(page).fill('Why is my lawn brown? '.repeat(100));
  await captureScreen(page, 'assistant-failed');
});

test('an earlier thread, then offline', async ({ page, context }) => {
  const now = subDays(new Date(), 1);
  const scan = { type: 'weed', result: buildScanResult('weed') };
  const messages = [
    buildMessage({ role: 'assistant', text: 'Wait until the', isStopped: true, now: new Date() }),
    buildMessage({ text: 'When can I mow again?', now: new Date() }),
    ...buildExchange({
      question: { text: translate('assistant.scanQuestion'), scan, now },
      reply: { text: HERBICIDE_REPLY, advisesHerbicide: true, now },
    }),
  ];
  await openAssistant(page, { messages });
  await captureScreen(page, 'assistant-herbicide');
  await context.setOffline(true);
  await captureScreen(page, 'assistant-offline');
});

test('a scan brought along', async ({ page }) => {
  await openApp(page, { scans: [buildScan('soil', { imageFileName: null, saved: false })] });
  await press(page, translate('result.askAssistant'));
  await press(page, translate('common.discard'));
  await expect(getInput(page)).toBeVisible();
  await captureScreen(page, 'assistant-scan');
});
