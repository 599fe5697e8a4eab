import { useTranslation } from 'react-i18next';

import { chooseHeadline } from '../../../domain/today/headline';
import { useAgenda } from '../../schedule/hooks/useAgenda';
import { useTaskText } from '../../schedule/hooks/useTaskText';
import { usePlanContext } from '../../treatments/hooks/usePlanContext';
import { useAdviceText } from '../../watering/hooks/useAdviceText';
import { useForecast } from '../../weather/hooks/useForecast';

export function useHeadline(wateringAdvice) {
  const { t } = useTranslation();
  const planContext = usePlanContext();
  const { freshForecast } = useForecast();
  const occurrences = useAgenda();
  const getTaskText = useTaskText();
  const getAdviceText = useAdviceText();
  const headline = chooseHeadline({ occurrences, planContext, freshForecast, wateringAdvice });

  switch (headline.kind) {
    case 'water':
      return getAdviceText(wateringAdvice).title;
    case 'goodDay':
      return t(`home.goodDay.${headline.activity}`);
    case 'task':
      return getTaskText(headline.task).title;
    default:
      return t(`home.headlines.${headline.kind}`);
  }
}
