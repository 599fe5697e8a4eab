import { createI18n } from '../../services/i18n/createI18n';
import { openApp as openSeededApp } from '../support/app';

const ANIMATION_DURATION_MS = 700;

const LANGUAGE = process.env.CAPTURE_LANGUAGE ?? 'en';

/** Returns the app's text for a key in the captured language. */
export const translate = createI18n(LANGUAGE).t;

/** Opens the app in the captured language. `data` is as for buildDataFiles. */
export async function openApp(page, data = {}) {
  await page.addInitScript(() => localStorage.setItem('isDevMarkerHidden', 'true'));
  await openSeededApp(page, { ...data, profile: { language: LANGUAGE, ...data.profile } });
}

/** Saves the current screen in both themes. */
export async function captureScreen(page, name) {
  const directory = `screenshots/${LANGUAGE}-${page.viewportSize().width}`;
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS / 2);
    await page.screenshot({ path: `${directory}/${name}-${colorScheme}.png` });
  }
}

/** Scrolls whatever is under the middle of the screen. */
export async function scrollDown(page, distance = 600) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}
