import { screen } from '@testing-library/react-native';

import { buildScan, buildScanResult } from '../../test/buildScan';
import { createMemoryPhotoFiles } from '../../test/memoryFiles';
import { advanceTime, press, renderApp } from '../../test/renderApp';

const HERBICIDE_WARNING = /Keep children and pets off/;
const [DROUGHT_ISSUE] = buildScanResult('health').issues;

/** Launches with an unsaved scan, which the app offers again. */
function renderUnsavedScan(type, { profile, ...overrides } = {}) {
  const scan = buildScan(type, { saved: false, ...overrides });
  const photoFiles = createMemoryPhotoFiles([scan.imageFileName]);
  return renderApp({ data: { profile, scans: [scan] }, photoFiles });
}

const getStoredScans = ({ stores }) => stores.scans.getState().records;
const expectTexts = (texts) =>
  texts.forEach((text) => expect(screen.getByText(text)).toBeVisible());

describe('a grass result', () => {
  it('shows every field', async () => {
    await renderUnsavedScan('grass');

    expectTexts(['Festuca arundinacea', 'Cool-season', '87% confident', '64–89 mm', 'Healthy']);
    expectTexts(['82%', 'Overseed thin spots in early autumn.', /AI results can be wrong/]);
  });

  it('shows the mowing height in inches', async () => {
    await renderUnsavedScan('grass', { profile: { unitSystem: 'imperial' } });

    expect(screen.getByText('2.5–3.5 in')).toBeVisible();
  });

  it('sets the grass type and offers to regenerate the plan', async () => {
    const app = await renderUnsavedScan('grass', { profile: { grassType: 'bermuda' } });

    await press(app, 'Set as my grass type');

    expect(app.stores.profile.getState().profile.grassType).toBe('tallFescue');
    expect(screen.getByRole('button', { name: 'Regenerate plan' })).toBeVisible();
  });

  it('does not offer a grass outside the catalog as the grass type', async () => {
    await renderUnsavedScan('grass', { result: { speciesId: null, species: 'Blue grama' } });

    expect(screen.getByText(/no plan for this grass/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Set as my grass type' })).toBeNull();
  });

  it("shows the catalog's facts and tips for a chosen alternative", async () => {
    const app = await renderUnsavedScan('grass');

    await press(app, 'Zoysia', 'radio');

    expectTexts(['Warm-season', '25–51 mm', 'Chosen by you', /rarely sold as seed/]);
    expect(screen.queryByText(/Overseed thin spots/)).toBeNull();
  });
});

describe('a weed result', () => {
  it('shows the class, four guidance blocks and the herbicide warning', async () => {
    await renderUnsavedScan('weed');

    const { manual, postEmergent, preEmergent, prevention } = buildScanResult('weed');
    expectTexts(['Broadleaf', manual, postEmergent, preEmergent, prevention, HERBICIDE_WARNING]);
  });

  it("shows the catalog's guidance for a chosen alternative", async () => {
    const app = await renderUnsavedScan('weed');

    await press(app, 'Crabgrass', 'radio');

    expectTexts(['Grassy', /Dig out the whole clump/, /pre-emergent in early spring/]);
    expect(screen.queryByText(/taproot/)).toBeNull();
  });

  it('says so when it is uncertain', async () => {
    await renderUnsavedScan('weed', { confidence: 0.49 });

    expect(screen.getByText('Uncertain – try a clearer photo')).toBeVisible();
  });

  it('leads from an uncertain result back to the scanners', async () => {
    const app = await renderUnsavedScan('weed', { confidence: 0.2 });

    await press(app, 'Use another photo');
    await press(app, 'Discard');

    expect(app.navigation.getCurrentRoute().name).toBe('ScanPicker');
  });
});

describe('a health result', () => {
  it("shows each issue's severity, treatment, urgent actions and prevention", async () => {
    await renderUnsavedScan('health');

    const { label, treatment, urgent, prevention } = DROUGHT_ISSUE;
    expectTexts([label, 'Moderate', treatment, ...urgent, ...prevention]);
    expect(screen.queryByText(HERBICIDE_WARNING)).toBeNull();
  });

  it('reports a lawn without issues as healthy', async () => {
    await renderUnsavedScan('health', { result: { issues: [] } });

    expect(screen.getByText('No problems found')).toBeVisible();
  });
});

describe('with no weedkillers', () => {
  const profile = { avoidHerbicides: true };

  it('shows only manual and cultural weed control', async () => {
    await renderUnsavedScan('weed', { profile, result: { manual: 'Paint it with glyphosate.' } });

    expectTexts([/Lift it with all its roots/, /Mow high/, /You chose no weedkillers/]);
    expect(screen.queryByText(/Spot-treat|pre-emergent|glyphosate/)).toBeNull();
  });

  it('hides herbicide advice that was written in an earlier language', async () => {
    const treatment = 'Unkrautvernichter sprühen.';
    await renderUnsavedScan('health', {
      profile,
      result: { issues: [{ ...DROUGHT_ISSUE, treatment }] },
      advisesHerbicide: true,
      herbicideTexts: [treatment],
    });

    expect(screen.getByText(/Rake or dig out/)).toBeVisible();
    expect(screen.queryByText(treatment)).toBeNull();
  });
});

describe('an unsaved result', () => {
  it('is saved by Save', async () => {
    const app = await renderUnsavedScan('soil');

    await press(app, 'Save');

    expect(getStoredScans(app)).toMatchObject([{ saved: true }]);
    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  it('can be saved on leaving', async () => {
    const app = await renderUnsavedScan('weed');
    await press(app, 'Back');

    await app.user.press(screen.getAllByRole('button', { name: 'Save' }).at(-1));

    expect(getStoredScans(app)).toMatchObject([{ saved: true }]);
    expect(app.navigation.getCurrentRoute().name).toBe('Home');
  });

  it('is deleted with its photo by Discard', async () => {
    const app = await renderUnsavedScan('weed');
    await press(app, 'Back');

    await press(app, 'Discard');

    expect(getStoredScans(app)).toEqual([]);
    expect(app.services.photoFiles.fileNames.size).toBe(0);
  });

  it('stays open when leaving is cancelled', async () => {
    const app = await renderUnsavedScan('weed');
    await press(app, 'Back');

    await press(app, 'Cancel');

    expect(app.navigation.getCurrentRoute().name).toBe('Result');
  });

  it('reaches the assistant even when it is discarded', async () => {
    const app = await renderUnsavedScan('weed');

    await press(app, 'Ask assistant about this');
    await press(app, 'Discard');
    await advanceTime(0);

    expect(app.navigation.getCurrentRoute().name).toBe('Assistant');
    expect(screen.getByText(/Dandelion/)).toBeVisible();
  });
});

describe('a saved result', () => {
  const renderSavedScan = (scanId, scans) =>
    renderApp({ data: { scans }, route: ['Result', { scanId }] });

  it('is read-only', async () => {
    await renderSavedScan('weed-scan', [buildScan('weed')]);

    expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('is found on a page that was not loaded at launch', async () => {
    const newerScans = Array.from({ length: 120 }, (_, index) =>
      buildScan('grass', { id: `scan-${index}` }),
    );

    await renderSavedScan('weed-scan', [...newerScans, buildScan('weed')]);

    expect(screen.getByRole('heading', { name: 'Dandelion' })).toBeVisible();
  });

  it('says so when it was deleted', async () => {
    await renderSavedScan('weed-scan', []);

    expect(screen.getByText('This scan was deleted')).toBeVisible();
  });

  it('shows no confidence for typed soil values', async () => {
    await renderSavedScan('soil-scan', [buildScan('soil', { imageFileName: null })]);

    expect(screen.queryByText(/confident/)).toBeNull();
  });
});
