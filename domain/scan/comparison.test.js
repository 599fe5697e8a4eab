import { buildScan } from '../../test/buildScan';
import { chooseComparedScan, getComparedScans } from './comparison';

const newHealthScan = buildScan('health', { id: 'new' });
const weedScan = buildScan('weed');
const oldHealthScan = buildScan('health', { id: 'old' });

it('starts with the newest scan and the previous one of its type', () => {
  const comparedScans = getComparedScans([newHealthScan, weedScan, oldHealthScan], {});

  expect(comparedScans).toEqual({ before: oldHealthScan, after: newHealthScan });
});

it('starts with another type when none matches', () => {
  expect(getComparedScans([newHealthScan, weedScan], {}).before).toBe(weedScan);
});

it("swaps the sides when the other side's scan is chosen", () => {
  const ids = chooseComparedScan({ before: oldHealthScan, after: newHealthScan }, 'before', 'new');

  expect(ids).toEqual({ beforeId: 'new', afterId: 'old' });
});
