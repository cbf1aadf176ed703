import { expect, test } from '@playwright/test';

import { emulateLargeText } from '../display';
import { auditLayout } from './layoutRules';

const CUT_OFF = 'Text "記録を共有" is cut off or overflows its box';
const SAVE_CONTROL = '<button aria-label="保存">保存</button>';

const CASES = [
  {
    name: 'accepts a space that hangs at the end of a line',
    html: '<div style="width: 34px; overflow: hidden; white-space: pre-wrap">記録\u3000共有</div>',
    expected: [],
  },
  {
    name: 'accepts text that wraps',
    html: '<div style="width: 40px; overflow: hidden">記録を共有</div>',
    expected: [],
  },
  {
    name: 'accepts content that scrolls',
    html: `<div style="height: 200px; overflow-y: auto"><div style="height: 2000px"></div>${SAVE_CONTROL}</div>`,
    expected: [],
  },
  {
    name: 'reports clipped text',
    html: '<div style="height: 8px; overflow: hidden">記録を共有</div>',
    expected: [CUT_OFF],
  },
  {
    name: 'reports text past the edge of the screen',
    html: '<div style="margin-left: 360px; white-space: nowrap">記録を共有</div>',
    expected: [CUT_OFF],
  },
  {
    name: 'reports text that overflows its background',
    html: '<div style="width: 40px; background: tan; white-space: nowrap">記録を共有</div>',
    expected: [CUT_OFF],
  },
  {
    name: 'reports a control title that ends in an ellipsis',
    html: '<div aria-label="記録を共有" style="width: 40px; overflow: hidden; text-overflow: ellipsis; white-space: nowrap">記録を共有</div>',
    expected: [CUT_OFF],
  },
  {
    name: 'reports overlapping texts',
    html: '<div style="height: 4px">部位</div><div>痛み</div>',
    expected: ['Text "部位" overlaps "痛み"'],
  },
  {
    name: 'reports a scroll view that is too low to use',
    html: '<div style="height: 30px; overflow-y: auto"><div style="height: 500px"></div></div>',
    expected: ['A scroll view is 30 high, under 112'],
  },
  {
    name: 'reports a covered 保存',
    html: `${SAVE_CONTROL}<div style="position: fixed; inset: 0"></div>`,
    expected: ['Control "保存" is covered or off screen'],
  },
];

for (const { name, html, expected } of CASES) {
  test(`auditLayout ${name}`, async ({ page }) => {
    await page.setContent(html);

    expect(await auditLayout(page)).toEqual(expected);
  });
}

test('auditLayout reports a fixed height that only large text overflows', async ({ page }) => {
  await page.setContent('<div dir="auto" style="height: 26px; overflow: hidden">記録を共有</div>');
  const regularViolations = await auditLayout(page);

  await emulateLargeText(page);

  expect([regularViolations, await auditLayout(page)]).toEqual([[], [CUT_OFF]]);
});
