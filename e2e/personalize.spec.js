import { buildPremiumEntitlement } from '../test/factories';
import { choosePhoto, expect, openApp, press, setScenarios, test } from './support/app';
import { createLawnPhoto } from './support/photos';

async function openPersonalize(page) {
  const entitlement = buildPremiumEntitlement({
    expiresAt: '2999-01-01T00:00:00.000Z',
    lastVerified: new Date().toISOString(),
  });
  await openApp(page, { entitlement: { entitlement } });
  await press(page, 'Schedule', 'tab');
  await press(page, 'Personalize');
}

async function submitNotes(page) {
  await page.getByLabel('What should the plan know?').fill('Dandelions along the path');
  await press(page, 'Suggest tasks');
}

test('acceptance check 10: accepted proposals are added, tagged as personalized', async ({
  page,
}) => {
  await openPersonalize(page);

  await submitNotes(page);
  await expect(page.getByRole('checkbox', { checked: true }).first()).toBeVisible();
  await press(page, /^Add \d tasks?$/);

  await expect(page.getByText('Personalized', { exact: true }).first()).toBeVisible();
});

test('accepted tasks are not proposed again', async ({ page }) => {
  await openPersonalize(page);
  await submitNotes(page);
  const acceptedProposal = page.getByRole('checkbox', { checked: true }).first();
  const proposalText = await acceptedProposal.textContent();
  await press(page, /^Add \d tasks?$/);

  await press(page, 'Personalize');
  await submitNotes(page);

  await expect(page.getByRole('button', { name: 'Change my notes' })).toBeVisible();
  await expect(page.getByRole('checkbox').filter({ hasText: proposalText })).toHaveCount(0);
});

test('three photos reach the server', async ({ page }) => {
  await openPersonalize(page);
  const photo = await createLawnPhoto(page);
  for (const number of [1, 2, 3]) {
    await press(page, 'Add a photo');
    await choosePhoto(page, photo);
    await expect(page.getByRole('button', { name: `Remove photo ${number}` })).toBeVisible();
  }

  await press(page, 'Suggest tasks');

  await expect(page.getByText('Choose what to add')).toBeVisible();
});

test('a failed request succeeds on Retry', async ({ page }) => {
  await setScenarios(page, { model: 'unavailable' });
  await openPersonalize(page);
  await submitNotes(page);
  await expect(page.getByText('Sward is unavailable right now.')).toBeVisible();

  await setScenarios(page, { model: 'valid' });
  await press(page, 'Retry');

  await expect(page.getByText('Choose what to add')).toBeVisible();
});
