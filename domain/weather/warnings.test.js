import { buildForecast } from '../../test/buildWeather';
import { listWarnings } from './warnings';

function listWarningsFor(byOffset, everyDay = { rainMm: 1 }) {
  return listWarnings(buildForecast({ everyDay, byOffset }));
}

describe('listWarnings', () => {
  it.each([
    ['frost', { minC: 0 }],
    ['heat', { maxC: 32 }],
    ['heavyRain', { rainMm: 20 }],
  ])('reports %s on the first day with %j', (kind, values) => {
    expect(listWarningsFor({ 2: values, 4: values })).toEqual([{ kind, dayKey: '2026-06-13' }]);
  });

  it('reports nothing just inside the thresholds', () => {
    expect(listWarningsFor({ 1: { minC: 0.1, maxC: 31.9, rainMm: 19.9 } })).toEqual([]);
  });

  it('ignores past days', () => {
    expect(listWarningsFor({ [-1]: { minC: -5 } })).toEqual([]);
  });

  it('does not read a null minimum as frost', () => {
    expect(listWarningsFor({ 6: { minC: null } })).toEqual([]);
  });

  it('reports a dry week below 5 mm', () => {
    expect(listWarningsFor({ 3: { rainMm: 4.9 } }, {})).toEqual([
      { kind: 'dryWeek', dayKey: null },
    ]);
  });

  it('reports no dry week when tenths add up to 5 mm', () => {
    const byOffset = { 0: { rainMm: 0.1 }, 1: { rainMm: 4.1 }, 2: { rainMm: 0.8 } };

    expect(listWarningsFor(byOffset, {})).toEqual([]);
  });

  it('reports no dry week when a day has null rain', () => {
    expect(listWarningsFor({ 6: { rainMm: null } }, {})).toEqual([]);
  });
});
