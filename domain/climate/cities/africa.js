export const AFRICA_CITIES = {
  maritime: [['Addis Ababa', 'ET', 9, 38.7]],
  mediterranean: [
    ['Casablanca', 'MA', 33.6, -7.6],
    ['Algiers', 'DZ', 36.7, 3.1],
    ['Tunis', 'TN', 36.8, 10.2],
    ['Cairo', 'EG', 30.1, 31.2],
    ['Cape Town', 'ZA', -33.9, 18.4],
  ],
  subtropical: [
    ['Nairobi', 'KE', -1.3, 36.8],
    ['Harare', 'ZW', -17.8, 31.1],
    ['Windhoek', 'NA', -22.6, 17.1],
    ['Johannesburg', 'ZA', -26.2, 28],
    ['Durban', 'ZA', -29.9, 31],
  ],
  tropical: [
    ['Dakar', 'SN', 14.7, -17.4],
    ['Lagos', 'NG', 6.5, 3.4],
    ['Khartoum', 'SD', 15.6, 32.5],
    ['Kampala', 'UG', 0.3, 32.6],
    ['Kinshasa', 'CD', -4.3, 15.3],
    ['Dar es Salaam', 'TZ', -6.8, 39.3],
    ['Port Louis', 'MU', -20.2, 57.5],
  ],
};
