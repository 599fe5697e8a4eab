import { expect, openApp, press, test } from './support/app';

async function addTaskInMay(page, title) {
  await press(page, 'Schedule', 'tab');
  await press(page, 'Add task');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await press(page, 'May', 'radio');
  await press(page, 'Save');
}

test('a custom task survives regeneration', async ({ page }) => {
  await openApp(page);
  await addTaskInMay(page, 'Edge paths');

  await press(page, 'Regenerate plan');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Regenerate plan' }).click();

  await expect(page.getByText('Plan regenerated')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'May', selected: true })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Edge paths' }).last()).toBeVisible();
});

test('a completed task is still completed after a restart', async ({ page }) => {
  await openApp(page);
  await addTaskInMay(page, 'Edge paths');
  await press(page, 'Edge paths', 'checkbox');

  await page.reload();
  await press(page, 'Schedule', 'tab');
  await press(page, 'May', 'tab');

  await expect(page.getByRole('checkbox', { name: 'Edge paths', checked: true })).toBeVisible();
});
