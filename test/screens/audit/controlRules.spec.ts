import { expect, test } from '@playwright/test';

import { auditControls } from './controlRules';

function renderControl({
  label = '戻る',
  title = label,
  role = 'role="button"',
  size = 48,
  children = '',
}: {
  label?: string;
  title?: string;
  role?: string;
  size?: number;
  children?: string;
} = {}): string {
  return `<div ${role} tabindex="0" aria-label="${label}" style="width: 99px; height: ${size}px">
    <div dir="auto">${title}</div>${children}
  </div>`;
}

const CASES = [
  { name: 'accepts a correct control', html: renderControl(), expected: [] },
  {
    name: 'reports a missing role',
    html: renderControl({ role: '' }),
    expected: ['Control "戻る" has no role'],
  },
  {
    name: 'reports an English label',
    html: renderControl({ label: 'Back' }),
    expected: ['Control "Back" has no Japanese label'],
  },
  {
    name: 'reports a label that differs from the title',
    html: renderControl({ title: '前の画面に戻る' }),
    expected: ['Control "戻る" has no visible title equal to its label'],
  },
  {
    name: 'reports a text field with no visible label',
    html: '<input aria-label="名前" style="height: 48px">',
    expected: ['Control "名前" has no visible title equal to its label'],
  },
  {
    name: 'reports a duplicate label',
    html: renderControl() + renderControl(),
    expected: ['Control "戻る" is not unique'],
  },
  {
    name: 'reports a small target',
    html: renderControl({ size: 47 }),
    expected: ['Control "戻る" is 99×47, under 48'],
  },
  {
    name: 'requires the large target for 保存',
    html: renderControl({ label: '保存' }),
    expected: ['Control "保存" is 99×48, under 56'],
  },
  {
    name: 'reports a nested control',
    html: renderControl({ children: renderControl({ label: '削除' }) }),
    expected: ['Control "削除" is nested in another control'],
  },
  {
    name: 'ignores controls behind a dialog',
    html: `${renderControl()}<div role="dialog">${renderControl()}</div>`,
    expected: [],
  },
];

for (const { name, html, expected } of CASES) {
  test(`auditControls ${name}`, async ({ page }) => {
    await page.setContent(html);

    expect(await auditControls(page)).toEqual(expected);
  });
}
