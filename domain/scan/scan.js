import * as z from 'zod';

export const SCAN_TYPES = ['grass', 'weed', 'health', 'soil'];

const UNCERTAIN_BELOW_CONFIDENCE = 0.5;
const SEVERITY_ORDER = ['high', 'moderate', 'low'];

export const scanSchema = z.object({
  id: z.string(),
  type: z.enum(SCAN_TYPES),
  // Null for typed soil values.
  imageFileName: z.string().nullable(),
  createdAt: z.string(),
  status: z.literal('done'),
  result: z.looseObject({}),
  // The model's own result, kept while `result` holds a species that the user chose.
  modelResult: z.looseObject({}).nullish(),
  confidence: z.number(),
  saved: z.boolean(),
  advisesHerbicide: z.boolean(),
  // Found at scan time, because the detector knows only the current language and English.
  herbicideTexts: z.array(z.string()).optional(),
});

const ADVICE_LISTERS = {
  grass: ({ tips }) => tips,
  weed: ({ manual, prevention }) => [manual, prevention],
  health: ({ issues }) =>
    issues.flatMap(({ treatment, urgent, prevention }) => [treatment, ...urgent, ...prevention]),
  soil: ({ amendments }) => amendments.map(({ product }) => product),
};

/** Returns the unsaved record of a `/scan` response. `detectHerbicide` tests one text. */
export function createScan({ id, result, imageFileName, now, detectHerbicide }) {
  const herbicideTexts = ADVICE_LISTERS[result.type](result).filter(detectHerbicide);

  return {
    id,
    type: result.type,
    imageFileName,
    createdAt: now.toISOString(),
    status: 'done',
    result,
    confidence: result.confidence,
    saved: false,
    // A weed's pre-emergent and post-emergent guidance is herbicide advice in any wording.
    advisesHerbicide: result.type === 'weed' || herbicideTexts.length > 0,
    herbicideTexts,
  };
}

export function isSpeciesChosenByUser(scan) {
  return Boolean(scan.modelResult);
}

export function isScanUncertain(scan) {
  return scan.confidence < UNCERTAIN_BELOW_CONFIDENCE && !isSpeciesChosenByUser(scan);
}

export function sortIssuesBySeverity(issues) {
  return SEVERITY_ORDER.flatMap((severity) =>
    issues.filter((issue) => issue.severity === severity),
  );
}

/** Returns the saved scans, optionally only those of one `type` or those that have a photo. */
export function filterSavedScans(scans, { type = null, needsPhoto = false } = {}) {
  return scans.filter(
    (scan) =>
      scan.saved &&
      (type === null || scan.type === type) &&
      (!needsPhoto || scan.imageFileName !== null),
  );
}
