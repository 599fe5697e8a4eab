export const OCEANIA_CITIES = {
  maritime: [
    ['Melbourne', 'AU', -37.8, 145],
    ['Hobart', 'AU', -42.9, 147.3],
    ['Auckland', 'NZ', -36.8, 174.8],
    ['Christchurch', 'NZ', -43.5, 172.6],
  ],
  transition: [['Canberra', 'AU', -35.3, 149.1]],
  mediterranean: [
    ['Perth', 'AU', -32, 115.9],
    ['Adelaide', 'AU', -34.9, 138.6],
    ['Alice Springs', 'AU', -23.7, 133.9],
  ],
  subtropical: [
    ['Brisbane', 'AU', -27.5, 153],
    ['Sydney', 'AU', -33.9, 151.2],
  ],
  tropical: [
    ['Darwin', 'AU', -12.5, 130.8],
    ['Townsville', 'AU', -19.3, 146.8],
    ['Suva', 'FJ', -18.1, 178.4],
    ['Papeete', 'PF', -17.5, -149.6],
  ],
};
