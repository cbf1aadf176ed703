import {
  assignUniqueLabels,
  formatBodySites,
  formatDressingCount,
  formatDressingName,
  formatInteger,
} from '../../src/domain/labels';

function listLabels(titles: string[]): string[] {
  return assignUniqueLabels(titles, (title) => title).map(({ label }) => label);
}

it.each([
  [0, '0'],
  [999, '999'],
  [1000, '1,000'],
  [1234567, '1,234,567'],
])('formatInteger gives %i as %s', (value, expected) => {
  expect(formatInteger(value)).toBe(expected);
});

it('formatBodySites keeps the given order', () => {
  expect(formatBodySites(['left_knee', 'right_elbow'])).toBe('左ひざ・右ひじ');
});

it('formatDressingCount appends the unit', () => {
  expect(formatDressingCount(1200, 'roll')).toBe('1,200巻');
});

describe('formatDressingName', () => {
  it('joins the name and the size with a space', () => {
    expect(formatDressingName({ name: 'ガーゼ', size: '5cm' })).toBe('ガーゼ 5cm');
  });

  it('adds no space when there is no size', () => {
    expect(formatDressingName({ name: 'ガーゼ', size: '' })).toBe('ガーゼ');
  });
});

describe('assignUniqueLabels', () => {
  it('numbers repeated titles from 2', () => {
    expect(listLabels(['受診', '交換', '受診', '受診'])).toEqual([
      '受診',
      '交換',
      '受診 (2)',
      '受診 (3)',
    ]);
  });

  it('skips a suffix that a title already has', () => {
    expect(listLabels(['受診 (2)', '受診', '受診'])).toEqual(['受診 (2)', '受診', '受診 (3)']);
  });
});
