import * as fc from 'fast-check';

import { parseMarkdown } from './markdown';

const listSpans = (text) => parseMarkdown(text).flatMap((block) => block.spans);
const joinText = (spans) => spans.map((span) => span.text).join('');
const getBoldText = (text) => joinText(listSpans(text).filter((span) => span.isBold));

it.each([
  ['between double asterisks', 'It is **drought**.', 'drought'],
  ['a heading', '## Watering\nOnce a week.', 'Watering'],
  ['whose closing mark has not arrived', 'It is **drou', 'drou'],
  ['beside Chinese punctuation', '**干旱：**请浇水', '干旱：'],
  ['inside a list', '- Mow **high**', 'high'],
])('makes text bold: %s', (_description, text, expected) => {
  expect(getBoldText(text)).toBe(expected);
});

it('numbers a list from its own first number', () => {
  expect(parseMarkdown('3. Rake\n4. Sow').map((block) => block.marker)).toEqual(['3.', '4.']);
});

it('indents a nested list', () => {
  expect(parseMarkdown('1. Rake\n   - Lightly')).toMatchObject([
    { marker: '1.', depth: 1 },
    { marker: '•', depth: 2 },
  ]);
});

it.each(['~20 mm to ~25 mm', `pH < 6 & "acid" isn't ideal`, 'Use <b>less</b>', '2 * 3 * 4'])(
  'leaves %s as written',
  (text) => {
    expect(joinText(listSpans(text))).toBe(text);
  },
);

it("keeps only a link's label", () => {
  expect(joinText(listSpans('See [the label](https://example.com).'))).toBe('See the label.');
});

it('gives string spans for any mix of Markdown syntax', () => {
  const fragment = fc.constantFrom(...'*_`#>-[]()!<\\|=:\n\t a', '**', '1. ', '- ', '```', '  \n');

  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 40, size: 'max' }), (text) =>
      listSpans(text).every((span) => typeof span.text === 'string'),
    ),
    { seed: 1, numRuns: 3000 },
  );
});
