import { test as baseTest } from '@playwright/test';

import { buildDataFiles } from '../../test/buildDataFiles';
import { API_PORT } from './ports';

export { expect } from '@playwright/test';

const DEFAULT_SCENARIOS = { model: 'valid', weather: 'frostAndDry' };

/** Selects what the server's fake model and fake forecast answer. */
export async function setScenarios(page, scenarios) {
  await page.request.put(`http://127.0.0.1:${API_PORT}/dev/scenarios`, {
    data: scenarios,
    failOnStatusCode: true,
  });
}

/** Opens the app with `data` stored (see buildDataFiles). A reload keeps what the app has written. */
export async function openApp(page, data) {
  await page.addInitScript(
    (files) => {
      if (!sessionStorage.getItem('isSeeded')) {
        Object.entries(files).forEach(([fileName, text]) => localStorage.setItem(fileName, text));
        sessionStorage.setItem('isSeeded', 'true');
      }
    },
    {
      ...buildDataFiles(data),
      fakeBilling: JSON.stringify({ subscription: data?.entitlement?.entitlement }),
    },
  );
  await page.goto('/');
}

/** Presses the visible element with this role and exact name; `name` may be a pattern. */
export function press(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

/** Presses the button `buttonName` and gives `file` to the picker that it opens. */
export async function choosePhoto(page, file, buttonName = 'Choose from library') {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Each flow starts with the default scenarios, and fails on an uncaught error in the page. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await setScenarios(page, DEFAULT_SCENARIOS);
    await runTest(page);
    baseTest.expect(pageErrors).toEqual([]);
  },
});
