import { TEST_NOW } from './factories';

const UNKNOWN_NUTRIENT = { unit: null, rating: null, form: null, extractant: null };

const RESULTS = {
  grass: {
    confidence: 0.87,
    speciesId: 'tallFescue',
    species: 'Tall fescue',
    scientificName: 'Festuca arundinacea',
    season: 'cool',
    healthLabel: 'Healthy',
    coveragePct: 82,
    mowHeightMinMm: 64,
    mowHeightMaxMm: 89,
    tips: ['Overseed thin spots in early autumn.', 'Water deeply and less often.'],
    alternatives: [
      { speciesId: 'kentuckyBluegrass', name: 'Kentucky bluegrass', season: 'cool' },
      { speciesId: 'zoysia', name: 'Zoysia', season: 'warm' },
    ],
  },
  weed: {
    confidence: 0.92,
    speciesId: 'dandelion',
    name: 'Dandelion',
    scientificName: 'Taraxacum officinale',
    weedClass: 'broadleaf',
    lifeCycle: 'perennial',
    preEmergent: 'A pre-emergent does little, as it returns from its root.',
    postEmergent: 'Spot-treat in autumn with a broadleaf weedkiller.',
    manual: 'Lift the whole taproot after rain.',
    prevention: 'Mow high so that the lawn shades the soil.',
    alternatives: [
      { speciesId: 'daisy', name: 'Lawn daisy', weedClass: 'broadleaf' },
      { speciesId: 'crabgrass', name: 'Crabgrass', weedClass: 'grassy' },
    ],
  },
  health: {
    confidence: 0.78,
    issues: [
      {
        kind: 'drought',
        label: 'Drought stress',
        severity: 'moderate',
        treatment: 'Water deeply in the early morning.',
        urgent: ['Water the dry patch within two days.'],
        prevention: ['Raise the mower in summer.'],
      },
    ],
  },
  soil: {
    confidence: 0.84,
    ph: 5.6,
    phMethod: null,
    n: 'low',
    p: 'medium',
    k: 'high',
    nutrientDetails: { n: UNKNOWN_NUTRIENT, p: UNKNOWN_NUTRIENT, k: UNKNOWN_NUTRIENT },
    amendments: [],
  },
};

/** A `/scan` response body. */
export function buildScanResult(type, overrides) {
  return { type, ...RESULTS[type], ...overrides };
}

/** A saved scan. `overrides.result` holds overrides of the result. */
export function buildScan(type, { result: resultOverrides, ...overrides } = {}) {
  const result = buildScanResult(type, resultOverrides);

  return {
    id: `${type}-scan`,
    type,
    imageFileName: `${type}.jpg`,
    createdAt: TEST_NOW.toISOString(),
    status: 'done',
    result,
    confidence: result.confidence,
    saved: true,
    advisesHerbicide: type === 'weed',
    ...overrides,
  };
}
