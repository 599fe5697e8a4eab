const CC_BY = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };

export const CREDITS = {
  weather: { source: 'Open-Meteo.com', url: 'https://open-meteo.com/', license: CC_BY },
  locations: { source: 'GeoNames', url: 'https://www.geonames.org/', license: CC_BY },
  typeface: {
    source: 'Inter',
    url: 'https://rsms.me/inter/',
    license: { name: 'OFL 1.1', url: 'https://openfontlicense.org/' },
  },
  icons: {
    source: 'Material Design Icons',
    url: 'https://pictogrammers.com/library/mdi/',
    license: { name: 'Apache 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' },
  },
};
