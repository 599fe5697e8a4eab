const FEED = { category: 'fertilizing', treatment: 'nitrogen', reminder: true };
const PRE_EMERGENT = {
  category: 'weedControl',
  treatment: 'preEmergent',
  advisesHerbicide: true,
  reminder: true,
};
const POST_EMERGENT = {
  category: 'weedControl',
  treatment: 'postEmergent',
  advisesHerbicide: true,
};

/**
 * Standard tasks by rule id. `reminder` marks the time-critical ones. A routine rule is a habit
 * for the whole month, so it is never overdue.
 */
export const RULES = {
  mow: { category: 'mowing', isRoutine: true },
  lowCut: { category: 'mowing' },
  sharpenBlade: { category: 'mowing' },

  water: { category: 'watering', isRoutine: true },
  waterIfDry: { category: 'watering', isRoutine: true },
  checkSprinklers: { category: 'watering' },

  springFeed: FEED,
  summerFeed: FEED,
  autumnFeed: FEED,
  finalFeed: FEED,
  regularFeed: FEED,

  springPreEmergent: PRE_EMERGENT,
  autumnPreEmergent: PRE_EMERGENT,
  sprayWeeds: POST_EMERGENT,
  sprayWinterWeeds: POST_EMERGENT,
  treatMoss: { category: 'weedControl', advisesHerbicide: true },
  rakeMoss: { category: 'weedControl' },
  pullWeeds: { category: 'weedControl' },
  shadeOutWeeds: { category: 'weedControl' },

  dethatch: { category: 'aeration' },
  aerate: { category: 'aeration' },
  topdress: { category: 'aeration' },

  overseed: { category: 'seeding', treatment: 'seeding', reminder: true },
  sowPatches: { category: 'seeding', treatment: 'seeding' },

  springCleanup: { category: 'seasonalPrep' },
  clearLeaves: { category: 'seasonalPrep' },
  clearDrains: { category: 'seasonalPrep' },
  storeMower: { category: 'seasonalPrep' },
  restLawn: { category: 'seasonalPrep', isRoutine: true },

  plugPatches: { category: 'other' },
  testSoil: { category: 'other' },
  checkPests: { category: 'other' },
  checkDisease: { category: 'other' },
};

export function isRoutineTask(task) {
  return task.ruleId !== null && RULES[task.ruleId].isRoutine === true;
}
