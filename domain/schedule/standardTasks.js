import { getMowing, getNitrogenGramsPerM2, getSeedGramsPerM2 } from './amounts';
import { COOL_SEASON_CALENDARS } from './calendars/coolSeason';
import { WARM_SEASON_CALENDARS } from './calendars/warmSeason';
import { isDormant, resolveLawn } from './growth';
import { MONTHS, shiftMonth } from './months';
import { RULES } from './rules';
import { adaptRows } from './substitutions';
import { createTask, FULL_MONTH_WINDOW } from './task';

const CALENDARS = { cool: COOL_SEASON_CALENDARS, warm: WARM_SEASON_CALENDARS };

function listRows(profile) {
  const { grass, climateZone } = resolveLawn(profile);
  const routineRows = MONTHS.map((month) => ({
    ruleId: isDormant(profile, month) ? 'restLawn' : 'mow',
    month,
    window: FULL_MONTH_WINDOW,
  }));
  const calendarRows = CALENDARS[grass.season][climateZone].map(
    ([ruleId, month, firstDay, lastDay]) => ({
      ruleId,
      month,
      window: firstDay ? { firstDay, lastDay } : FULL_MONTH_WINDOW,
    }),
  );
  const seasonalRows = adaptRows(calendarRows, profile).map((row) => ({
    ...row,
    month: shiftMonth(row.month, profile.hemisphere),
  }));
  return [...seasonalRows, ...routineRows];
}

// A rule's only task keeps its id when a new plan moves it to another month.
function getTaskId({ ruleId, month }, rows) {
  const isRepeated = rows.filter((row) => row.ruleId === ruleId).length > 1;
  return isRepeated ? `${ruleId}-${month}` : ruleId;
}

/**
 * The yearly plan for a lawn, ordered by month.
 *
 * @param {object} profile `grassType`, `climateZone`, `hemisphere`, `soilType` and, optionally,
 *   `avoidHerbicides`.
 */
export function generateStandardTasks(profile) {
  const rows = listRows(profile).sort((first, second) => first.month - second.month);
  const feedRuleIds = rows
    .map((row) => row.ruleId)
    .filter((ruleId) => RULES[ruleId].treatment === 'nitrogen');

  return rows.map((row) => {
    const { category, treatment = null, advisesHerbicide, reminder } = RULES[row.ruleId];
    return createTask({
      ...row,
      id: getTaskId(row, rows),
      source: 'standard',
      category,
      treatment,
      advisesHerbicide: advisesHerbicide === true,
      reminder: reminder === true,
      nitrogenGramsPerM2:
        treatment === 'nitrogen' ? getNitrogenGramsPerM2(profile, row.ruleId, feedRuleIds) : null,
      seedGramsPerM2: treatment === 'seeding' ? getSeedGramsPerM2(profile) : null,
      mowing: row.ruleId === 'mow' ? getMowing(profile, row.month) : null,
    });
  });
}
