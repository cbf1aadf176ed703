import type { Page } from '@playwright/test';

import { TARGET_SIZE } from '../../../src/constants/layout';
import { type ControlSnapshot, readControls } from './readControls';

const JAPANESE_PATTERN = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;
const LARGE_TARGET_PATTERN = /^(痛み[0-5]|投与を記録|保存)$/;

function listViolations(control: ControlSnapshot, labels: string[]): string[] {
  const { role, label, visibleTexts, width, height, isNested } = control;
  const targetSize = LARGE_TARGET_PATTERN.test(label) ? TARGET_SIZE.large : TARGET_SIZE.regular;
  return [
    role === null && 'has no role',
    !JAPANESE_PATTERN.test(label) && 'has no Japanese label',
    !visibleTexts.includes(label) && 'has no visible title equal to its label',
    labels.indexOf(label) !== labels.lastIndexOf(label) && 'is not unique',
    Math.min(width, height) < targetSize && `is ${width}×${height}, under ${targetSize}`,
    isNested && 'is nested in another control',
  ]
    .filter((violation) => violation !== false)
    .map((violation) => `Control "${label || visibleTexts.join(' ')}" ${violation}`);
}

/** Returns what would keep a control from being used by voice or with bandaged hands. */
export async function auditControls(page: Page): Promise<string[]> {
  const controls = await readControls(page);
  const labels = controls.map(({ label }) => label);
  return [...new Set(controls.flatMap((control) => listViolations(control, labels)))];
}
