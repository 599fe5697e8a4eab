import { useTranslation } from 'react-i18next';

const MESSAGE_ALIASES = { upstreamTimeout: 'timeout' };

/** Returns a function that words an ApiError's `code` for the user. */
export function useApiErrorMessage() {
  const { t } = useTranslation();

  return function getApiErrorMessage(code) {
    return t([`apiErrors.${MESSAGE_ALIASES[code] ?? code}`, 'apiErrors.serverError']);
  };
}
