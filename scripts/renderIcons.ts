import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumOptions } from '../dev/server/chromium';
import { DARK_COLORS, LIGHT_COLORS } from '../src/constants/colors';

interface IconImage {
  name: string;
  pixelSize: number;
  /** The mark's diameter as a fraction of the image. */
  markScale: number;
  hasBackground: boolean;
  /** Values for the colour variables in assets/sources/. */
  colors: Record<string, string>;
}

const IVORY = { hand: LIGHT_COLORS.background };
const WHITE = { hand: 'white', ray: 'white', 'sun-top': 'white', 'sun-bottom': 'white' };
const LIGHT = { hand: LIGHT_COLORS.accent };
const DARK = {
  hand: DARK_COLORS.accent,
  'ground-start': DARK_COLORS.inset,
  'ground-end': DARK_COLORS.background,
};

const ICON = { pixelSize: 1024, markScale: 0.7, hasBackground: true };
// A launcher shows only the central 72 dp of an adaptive icon's 108 dp.
const ADAPTIVE = { pixelSize: 1024, markScale: 0.48, hasBackground: false };
const MARK_ONLY = { pixelSize: 1024, markScale: 0.96, hasBackground: false };

const IMAGES: IconImage[] = [
  { ...ICON, name: 'icon', colors: IVORY },
  { ...ICON, name: 'icon-dark', colors: DARK },
  { ...ADAPTIVE, name: 'adaptive-foreground', colors: IVORY },
  { ...ADAPTIVE, name: 'adaptive-monochrome', colors: WHITE },
  { ...ADAPTIVE, name: 'adaptive-background', markScale: 0, hasBackground: true, colors: {} },
  { ...MARK_ONLY, name: 'notification', pixelSize: 96, colors: WHITE },
  { ...MARK_ONLY, name: 'splash', colors: LIGHT },
  { ...MARK_ONLY, name: 'splash-dark', colors: DARK },
];

function buildLayer(sourceName: string, scale: number): string {
  const svg = readFileSync(`assets/sources/${sourceName}.svg`, 'utf8');
  return `<div style="position: fixed; inset: 0; display: grid; scale: ${scale}">${svg}</div>`;
}

function buildHtml({ markScale, hasBackground, colors }: IconImage): string {
  const variables = Object.entries(colors).map(([name, color]) => `--${name}: ${color}`);
  const background = hasBackground ? buildLayer('background', 1) : '';
  return `<body style="${variables.join(';')}">${background}${buildLayer('mark', markScale)}</body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.pixelSize, height: image.pixelSize });
      await page.setContent(buildHtml(image));
      await page.screenshot({ path: `assets/images/${image.name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
