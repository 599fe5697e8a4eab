import { useTranslation } from 'react-i18next';

import { getWeedGuidanceIds, listGrassTipIds } from '../../../domain/scan/guidance';
import { useHerbicideDetector } from '../../common/hooks/useHerbicideDetector';
import { useProfile } from '../../common/hooks/useProfile';

/**
 * Returns a scan's `result` as the user should read it. The catalog's guidance stands in where the
 * model's is null, and under `avoidHerbicides` no herbicide advice remains: a weed's `preEmergent`
 * and `postEmergent` are then null.
 */
export function useScanAdvice(scan) {
  const { t } = useTranslation();
  const { avoidHerbicides } = useProfile();
  const detectHerbicide = useHerbicideDetector();

  const isHerbicideAdvice = (text) => scan.herbicideTexts?.includes(text) || detectHerbicide(text);
  const isShown = (text) => text !== null && !(avoidHerbicides && isHerbicideAdvice(text));

  function getGrassAdvice(result) {
    const tips = result.tips?.filter(isShown) ?? [];
    const catalogTips = listGrassTipIds(result).map((id) => t(`guidance.grass.${id}`));
    return { tips: tips.length > 0 ? tips : catalogTips };
  }

  function getWeedAdvice(result) {
    const ids = getWeedGuidanceIds(result);
    const { manual, prevention, preEmergent, postEmergent } = result;
    return {
      manual: isShown(manual) ? manual : t(`guidance.manual.${ids.manual}`),
      prevention: isShown(prevention) ? prevention : t(`guidance.prevention.${ids.prevention}`),
      preEmergent: avoidHerbicides
        ? null
        : (preEmergent ?? t(`guidance.preEmergent.${ids.preEmergent}`)),
      postEmergent: avoidHerbicides
        ? null
        : (postEmergent ?? t(`guidance.postEmergent.${ids.postEmergent}`)),
    };
  }

  function getHealthAdvice(result) {
    const issues = result.issues.map((issue) => ({
      ...issue,
      treatment: isShown(issue.treatment) ? issue.treatment : t('guidance.withoutHerbicide'),
      urgent: issue.urgent.filter(isShown),
      prevention: issue.prevention.filter(isShown),
    }));
    return { issues };
  }

  const adviceGetters = { grass: getGrassAdvice, weed: getWeedAdvice, health: getHealthAdvice };
  // What a soil report recommends is shown as printed.
  const isHerbicideHidden = scan.advisesHerbicide && avoidHerbicides && scan.type !== 'soil';

  return {
    result: { ...scan.result, ...adviceGetters[scan.type]?.(scan.result) },
    isHerbicideAdvice,
    isHerbicideHidden,
    isHerbicideShown: scan.advisesHerbicide && !isHerbicideHidden,
  };
}
