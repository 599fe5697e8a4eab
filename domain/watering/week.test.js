/** @jest-environment ./test/TimeZoneEnvironment.js */
import { buildWaterLog } from '../../test/buildWaterLog';
import { buildForecast, FORECAST_NOW } from '../../test/buildWeather';
import { calculateProgress, listOtherWeeks, listWeekDays, listWeekLogs } from './week';

describe('calculateProgress', () => {
  it('shows Medium and Deep as 37 mm and 148% of 25 mm', () => {
    const logs = [
      buildWaterLog('medium', '2026-06-08T07:00'),
      buildWaterLog('deep', '2026-06-10T07:00'),
    ];

    expect(calculateProgress(logs, 25)).toEqual({
      totalMm: 37,
      targetMm: 25,
      remainingMm: 0,
      ratio: 1.48,
    });
  });
});

describe.each(['America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata'])('in %s', (timeZone) => {
  beforeEach(() => global.setTimeZone(timeZone));

  it('puts Sunday 23:59 and Monday 00:01 in different weeks', () => {
    const sundayLog = buildWaterLog('light', '2026-06-07T23:59');
    const mondayLog = buildWaterLog('light', '2026-06-08T00:01');
    const logs = [sundayLog, mondayLog];

    expect(listWeekLogs(logs, new Date('2026-06-07T23:59:30'))).toEqual([sundayLog]);
    expect(listWeekLogs(logs, new Date('2026-06-08T00:02'))).toEqual([mondayLog]);
  });

  it('keeps a week together across New Year', () => {
    const logs = [
      buildWaterLog('light', '2026-12-28T06:00'),
      buildWaterLog('light', '2027-01-03T22:00'),
    ];

    expect(listWeekLogs(logs, new Date('2027-01-01T12:00'))).toHaveLength(2);
  });

  it('lists the other weeks newest first', () => {
    const logs = ['2026-05-19T07:00', '2026-06-07T23:59', '2026-06-08T00:01'].map((localTime) =>
      buildWaterLog('light', localTime),
    );

    expect(listOtherWeeks(logs, new Date('2026-06-11T12:00'))).toEqual([
      { startDay: '2026-06-01', endDay: '2026-06-07', logs: [logs[1]] },
      { startDay: '2026-05-18', endDay: '2026-05-24', logs: [logs[0]] },
    ]);
  });
});

describe.each([
  ['America/Los_Angeles', '2026-03-08', '2026-03-09'],
  ['America/Los_Angeles', '2026-11-01', '2026-11-02'],
  ['Pacific/Auckland', '2026-04-05', '2026-04-06'],
  // Midnight itself is skipped.
  ['America/Santiago', '2026-09-06', '2026-09-07'],
])('in %s, where the clocks change on Sunday %s', (timeZone, sunday, monday) => {
  beforeEach(() => global.setTimeZone(timeZone));

  it("counts Sunday 23:59 but not Monday 00:01 in Sunday's bar", () => {
    const now = new Date(`${sunday}T12:00`);
    const logs = [
      buildWaterLog('medium', `${sunday}T23:59`),
      buildWaterLog('light', `${monday}T00:01`),
    ];

    const days = listWeekDays(listWeekLogs(logs, now), null, now);

    expect(days.map((day) => day.wateredMm)).toEqual([0, 0, 0, 0, 0, 0, 12]);
  });

  it('starts the next week at local midnight', () => {
    const logs = [
      buildWaterLog('light', `${sunday}T23:59`),
      buildWaterLog('light', `${monday}T00:01`),
    ];

    expect(listWeekLogs(logs, new Date(`${monday}T12:00`))).toEqual([logs[1]]);
  });
});

describe('listWeekDays', () => {
  it('shows rain that has fallen and never forecast rain', () => {
    global.setTimeZone('Europe/London');

    const days = listWeekDays([], buildForecast({ everyDay: { rainMm: 3 } }), FORECAST_NOW);

    expect(days.map((day) => day.rainMm)).toEqual([3, 3, 3, null, null, null, null]);
  });
});
