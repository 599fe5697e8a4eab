import { createTask } from '../schedule/task';
import { selectCompatibleIds } from './selection';

function buildFeed(id, dueDate) {
  return createTask({ id, source: 'scan', dueDate, treatment: 'nitrogen', nitrogenGramsPerM2: 4 });
}

describe('selectCompatibleIds', () => {
  it('selects only the first of two proposals that conflict with each other', () => {
    const selectedIds = selectCompatibleIds({
      proposals: [buildFeed('first', '2027-05-01'), buildFeed('second', '2027-05-08')],
      tasks: [],
      profile: { grassType: 'tallFescue', climateZone: 'cold', hemisphere: 'north' },
      today: '2027-04-01',
    });

    expect(selectedIds).toEqual(['first']);
  });
});
