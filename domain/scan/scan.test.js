import { buildScan, buildScanResult } from '../../test/buildScan';
import { TEST_NOW } from '../../test/factories';
import { createScan, isScanUncertain, scanSchema, sortIssuesBySeverity } from './scan';

const createTestScan = (result) =>
  createScan({
    id: 'scan-1',
    result,
    imageFileName: 'photo.jpg',
    now: TEST_NOW,
    detectHerbicide: (text) => text.includes('dicamba'),
  });

it.each(['grass', 'weed', 'health', 'soil'])('creates an unsaved, storable %s scan', (type) => {
  const scan = createTestScan(buildScanResult(type));

  expect(scanSchema.parse(scan)).toEqual({ ...scan, type, saved: false });
});

it('marks a weed scan as herbicide advice whatever its wording', () => {
  expect(createTestScan(buildScanResult('weed')).advisesHerbicide).toBe(true);
});

it('records which advice names a herbicide', () => {
  const scan = createTestScan(buildScanResult('grass', { tips: ['Mow.', 'Spray dicamba.'] }));

  expect(scan).toMatchObject({ advisesHerbicide: true, herbicideTexts: ['Spray dicamba.'] });
});

it.each([
  [0.49, true],
  [0.5, false],
])('treats a confidence of %d as uncertain: %s', (confidence, isUncertain) => {
  expect(isScanUncertain(buildScan('grass', { confidence }))).toBe(isUncertain);
});

it('sorts the most severe issue first', () => {
  const issues = [{ severity: 'low' }, { severity: 'high' }, { severity: 'moderate' }];

  const severities = sortIssuesBySeverity(issues).map(({ severity }) => severity);

  expect(severities).toEqual(['high', 'moderate', 'low']);
});
