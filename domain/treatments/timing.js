import { addDaysToDayKey } from '../dates';
import { getGrowthPhase, resolveLawn } from '../schedule/growth';
import {
  APR,
  AUG,
  DEC,
  FEB,
  getMonthOfDay,
  JAN,
  JUL,
  JUN,
  MAR,
  MAY,
  NOV,
  OCT,
  SEP,
  shiftMonth,
} from '../schedule/months';
import { isCentipedeSpring, isUnknownWarmZoneGrass } from '../schedule/substitutions';
import { createTask } from '../schedule/task';
import { hasConflict } from './conflicts';

const WEEKS_PER_YEAR = 53;
const ACTIVE_GROWTH_PHASES = ['strong', 'steady'];
// Growth peaks in the maritime summer, but spring and autumn are the customary working seasons.
const MARITIME_GROWTH_MONTHS = [APR, MAY, JUN, JUL, AUG, SEP, OCT];

// Northern months with neither frozen ground nor summer heat. The tropics have no such limit.
const MILD_MONTHS = {
  cold: [APR, MAY, SEP, OCT],
  maritime: [MAR, APR, MAY, SEP, OCT, NOV],
  transition: [MAR, APR, OCT, NOV],
  mediterranean: [FEB, MAR, APR, OCT, NOV],
  subtropical: [NOV, DEC, JAN, FEB, MAR],
};

function isMildMonth(profile, month) {
  const { climateZone } = resolveLawn(profile);
  if (climateZone === 'tropical') return true;
  return MILD_MONTHS[climateZone].includes(shiftMonth(month, profile.hemisphere));
}

export function isGrowthMonth(profile, month) {
  const { grass, climateZone } = resolveLawn(profile);
  if (grass.season === 'cool' && climateZone === 'maritime') {
    return MARITIME_GROWTH_MONTHS.includes(shiftMonth(month, profile.hemisphere));
  }
  const grassType = isUnknownWarmZoneGrass(profile) ? 'bermuda' : profile.grassType;
  return ACTIVE_GROWTH_PHASES.includes(getGrowthPhase({ ...profile, grassType }, month));
}

/** Cool-season grass does not recover from raking or coring in summer, even a mild one. */
function isRenovationMonth(profile, month) {
  const isCoolSeason =
    resolveLawn(profile).grass.season === 'cool' && !isUnknownWarmZoneGrass(profile);
  const isSummer = [JUN, JUL, AUG].includes(shiftMonth(month, profile.hemisphere));
  return isGrowthMonth(profile, month) && !(isCoolSeason && isSummer);
}

function isFeedMonth(profile, month) {
  const northernMonth = shiftMonth(month, profile.hemisphere);
  return isGrowthMonth(profile, month) && !isCentipedeSpring(profile, northernMonth);
}

const SEASON_PREDICATES = {
  any: () => true,
  mild: isMildMonth,
  growth: isGrowthMonth,
  renovation: isRenovationMonth,
  feed: isFeedMonth,
};

/**
 * Returns the first day from `earliestDay`, in weekly steps, that is in the step's `season` and
 * free of conflicts. When every such day has a conflict, returns the first one in season.
 */
export function findDueDate(step, earliestDay, { tasks, profile, today }) {
  const daysInSeason = Array.from({ length: WEEKS_PER_YEAR }, (_, weekIndex) =>
    addDaysToDayKey(earliestDay, weekIndex * 7),
  ).filter((day) => SEASON_PREDICATES[step.season](profile, getMonthOfDay(day)));

  function isFreeOfConflicts(dueDate) {
    const task = createTask({ ...step.fields, id: step.key, source: 'scan', dueDate });
    return !hasConflict(task, { tasks, profile, today });
  }

  return daysInSeason.find(isFreeOfConflicts) ?? daysInSeason[0];
}
