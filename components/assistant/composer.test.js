import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildScan } from '../../test/buildScan';
import { PREPARED_PHOTO } from '../../test/createTestServices';
import { buildPremiumEntitlement, buildUsage } from '../../test/factories';
import { advanceTime, press } from '../../test/renderApp';
import {
  askQuestion,
  getInput,
  listChatForms,
  QUESTION,
  renderAssistant,
  REPLY,
} from '../../test/renderAssistant';

const CAPPED_DATA = { usage: { usage: buildUsage({ messagesUsed: 3 }) } };

const getSendButton = () => screen.getByRole('button', { name: 'Send' });

async function renderPhotoDraft() {
  const app = await renderAssistant();
  await press(app, 'Add a photo');
  await press(app, 'Choose from library');
  await screen.findByText('Your photo');
  return app;
}

describe('text', () => {
  it('cannot be sent while blank', async () => {
    await renderAssistant();

    fireEvent.changeText(getInput(), ' \n');

    expect(getSendButton()).toBeDisabled();
  });

  it('cannot be sent over the limit, which is named', async () => {
    await renderAssistant();

    fireEvent.changeText(getInput(), 'a'.repeat(2001));

    expect(screen.getByText(/2,000 characters or fewer/)).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it('is kept across a restart until it is sent', async () => {
    const { services } = await renderAssistant();
    fireEvent.changeText(getInput(), QUESTION);
    await advanceTime(1000);
    screen.unmount();

    await renderAssistant({ services });

    expect(getInput()).toHaveDisplayValue(QUESTION);
  });

  it('is disabled offline, with a banner', async () => {
    await renderAssistant({ isOnline: false });

    expect(screen.getByText(/Reconnect to ask/)).toBeOnTheScreen();
    expect(getInput()).toBeDisabled();
  });
});

describe('the quota', () => {
  it('opens the paywall at the cap and keeps the draft', async () => {
    const app = await renderAssistant({ data: CAPPED_DATA });

    await askQuestion(app);
    await press(app, 'Close');

    expect(getInput()).toHaveDisplayValue(QUESTION);
    expect(listChatForms(app)).toEqual([]);
  });

  it('sends the draft after a purchase', async () => {
    const app = await renderAssistant({ data: CAPPED_DATA });
    await askQuestion(app);

    await press(app, 'Continue');

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  it('is not counted for a subscriber', async () => {
    const entitlement = buildPremiumEntitlement();
    const app = await renderAssistant({ data: { entitlement: { entitlement } } });

    await askQuestion(app);

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
    expect(app.stores.usage.getState().usage.messagesUsed).toBe(0);
  });
});

describe('a photo', () => {
  it('is sent without text', async () => {
    const app = await renderPhotoDraft();

    await press(app, 'Send');

    expect(listChatForms(app)[0].get('image')).toBe('file:///photos/saved-1.jpg');
  });

  it('is sent once on a double tap', async () => {
    const app = await renderPhotoDraft();
    const button = getSendButton();

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(listChatForms(app)).toHaveLength(1);
  });

  it('leaves no temporary file when it is removed', async () => {
    const app = await renderPhotoDraft();

    await press(app, 'Remove attachment');

    expect(app.services.photoFiles.deleteTemporaryPhoto).toHaveBeenCalledWith(PREPARED_PHOTO.uri);
  });

  it('stays in the draft when it cannot be stored', async () => {
    const app = await renderPhotoDraft();
    jest.spyOn(app.services.photoFiles, 'savePhoto').mockRejectedValue(new Error('Disk full.'));

    await press(app, 'Send');

    expect(screen.getByText(/photo couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove attachment' })).toBeOnTheScreen();
  });
});

describe('a scan', () => {
  async function renderScanDraft(scan) {
    const route = ['Result', { scanId: scan.id }];
    const app = await renderAssistant({ data: { scans: [scan] }, route });
    await press(app, 'Ask assistant about this');
    await screen.findByRole('button', { name: 'Remove attachment' });
    return app;
  }

  it('is sent with its photo after the scan was discarded', async () => {
    const scan = buildScan('weed', { saved: false });
    const route = ['Result', { scanId: scan.id }];
    const app = await renderAssistant({ data: { scans: [scan] }, route });
    await press(app, 'Ask assistant about this');
    await press(app, 'Discard');

    await press(app, 'Send');

    const [form] = listChatForms(app);
    expect(JSON.parse(form.get('scan'))).toEqual(scan.result);
    expect(form.get('image')).toBe('file:///photos/saved-1.jpg');
  });

  it('is sent without a photo if its values were typed', async () => {
    const app = await renderScanDraft(buildScan('soil', { imageFileName: null }));

    await press(app, 'Send');

    expect(listChatForms(app)[0].has('image')).toBe(false);
  });

  it('stays attached after a visit to another tab', async () => {
    const app = await renderScanDraft(buildScan('weed'));

    await press(app, 'Watering', 'tab');
    await press(app, 'Assistant', 'tab');

    expect(screen.getByText('Scan: Dandelion')).toBeOnTheScreen();
  });
});
