import { useTranslation } from 'react-i18next';

import { listSuggestionIds } from '../../../domain/assistant/suggestions';
import { useNow } from '../../common/hooks/useEnvironment';
import { useProfile } from '../../common/hooks/useProfile';

/** Returns `[{ id, text }]` for the user's lawn this month. */
export function useSuggestions() {
  const { t } = useTranslation();
  const suggestionIds = listSuggestionIds(useProfile(), useNow().getMonth() + 1);
  return suggestionIds.map((id) => ({ id, text: t(`assistant.suggestions.${id}`) }));
}
