import { addMonths } from 'date-fns/addMonths';

import { parseDayKey, toDayKey } from '../dates';
import { getCompletionDay } from '../schedule/task';
import { calculateAmendments, PH_PRODUCT_IDS } from '../soil/amendments';
import { planStep } from './step';

// A printed amendment has no calculated dose, so `applicationGramsPerM2` is absent.
function getAmendmentAction({ productId, applicationGramsPerM2: gramsPerM2 = null }) {
  const fields = { category: 'fertilizing', amendment: { productId, gramsPerM2 } };
  if (productId === 'nitrogen') {
    return {
      season: 'feed',
      fields: { ...fields, treatment: 'nitrogen', nitrogenGramsPerM2: gramsPerM2 },
    };
  }
  return { season: PH_PRODUCT_IDS.includes(productId) ? 'mild' : 'growth', fields };
}

function findLastApplicationDay(productId, tasks) {
  return tasks
    .filter((task) => task.amendment?.productId === productId && task.completedAt !== null)
    .map(getCompletionDay)
    .sort()
    .at(-1);
}

function planApplications(amendment, context) {
  const { productId, applicationCount, intervalMonths } = amendment;
  const action = getAmendmentAction(amendment);
  const steps = [];
  let previousDay = findLastApplicationDay(productId, context.tasks);
  for (let applicationNumber = 1; applicationNumber <= applicationCount; applicationNumber += 1) {
    const key = `${productId}-${applicationNumber}`;
    const step = { ...action, key, kind: 'applyAmendment', amendment, applicationNumber };
    const earliestDay =
      previousDay && toDayKey(addMonths(parseDayKey(previousDay), intervalMonths));
    steps.push(planStep(step, context, earliestDay));
    previousDay = steps.at(-1).fields.dueDate;
  }
  return steps;
}

export function planSoilSteps({ result }, context) {
  const printedSteps = result.amendments.map((amendment, index) => {
    const action = getAmendmentAction(amendment);
    return planStep(
      { ...action, key: `printed-${index}`, kind: 'applyPrinted', amendment },
      context,
    );
  });
  const calculatedSteps = calculateAmendments({ ...context.profile, ...result }).flatMap(
    (amendment) => planApplications(amendment, context),
  );
  return [...printedSteps, ...calculatedSteps];
}
