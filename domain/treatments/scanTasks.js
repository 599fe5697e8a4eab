import { sortIssuesBySeverity } from '../scan/scan';
import { createTask, isHerbicideTreatment } from '../schedule/task';

export function getScanTaskId(scanId, stepKey) {
  return `${scanId}:${stepKey}`;
}

function describeWeed({ name, speciesId }, advice) {
  return { name, weedId: speciesId, paragraphs: [advice] };
}

function describeIssue({ label, urgent, treatment }) {
  return { name: label, paragraphs: [...urgent, treatment] };
}

// By step kind: the step's subject, and the text that it takes from the result.
const STEP_DESCRIBERS = {
  removeWeed: ({ result }) => describeWeed(result, result.manual),
  sprayWeed: ({ result }) => describeWeed(result, result.postEmergent),
  preventWeed: ({ result }) => describeWeed(result, result.prevention),
  treatIssue: ({ result }, { issueIndex }) => describeIssue(result.issues[issueIndex]),
  followUp: ({ type, result }) =>
    type === 'weed' ? describeWeed(result) : { name: sortIssuesBySeverity(result.issues)[0].label },
  applyPrinted: (_scan, { amendment: { product, rate, timing } }) => ({
    name: product,
    paragraphs: [rate, timing],
  }),
  applyAmendment: (_scan, { amendment, applicationNumber }) => ({
    application: { number: applicationNumber, count: amendment.applicationCount },
  }),
};

/** Creates the task for one of planScanSteps' steps. */
export function createScanTask({ step, scan, isHerbicideAdvice, now }) {
  const { kind, key, fields } = step;
  const description = STEP_DESCRIBERS[kind](scan, step);
  const { name = '', weedId = null, application = null, paragraphs = [] } = description;
  const notes = paragraphs.filter(Boolean);

  return createTask({
    ...fields,
    id: getScanTaskId(scan.id, key),
    source: 'scan',
    scanId: scan.id,
    scanStep: { kind, name, weedId, application },
    notes: notes.join('\n'),
    advisesHerbicide:
      isHerbicideTreatment(fields.treatment) || [name, ...notes].some(isHerbicideAdvice),
    reminder: true,
    createdAt: now.toISOString(),
  });
}
