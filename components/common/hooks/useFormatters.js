import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

/** The quantity and date formatters of services/i18n, for the user's language, region and units. */
export function useFormatters() {
  return useContext(FormattersContext);
}
