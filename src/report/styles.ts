import { LIGHT_COLORS as COLORS, PAIN_COLORS } from '../constants/colors';
import { SYMPTOM_LEVELS } from '../constants/symptoms';

export const PAGE_MARGIN_POINTS = 40;

// The print WebView cannot load the app's fonts. These are the system fonts of iOS and Android.
const SANS_SERIF = "'Hiragino Sans', 'Noto Sans CJK JP', sans-serif";
const SERIF = "'Hiragino Mincho ProN', 'Noto Serif CJK JP', serif";

// Opaque, because a printer may dither a translucent hairline away.
const RULE_COLOR = COLORS.headerStart;

/** For a renderer that takes its margins from CSS. Such a renderer also prints page numbers. */
export const PAGE_MARGIN_STYLES = `
@page {
  margin: ${PAGE_MARGIN_POINTS}pt;
  @bottom-center {
    content: counter(page) ' / ' counter(pages);
    font: 8pt ${SANS_SERIF};
    color: ${COLORS.textSecondary};
  }
}`;

// Widths are percentages, because WebKit and Chromium fit different CSS widths on a page.
const BASE_STYLES = `
* { margin: 0; padding: 0; box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 9.5pt/1.5 ${SANS_SERIF}; color: ${COLORS.text}; overflow-wrap: anywhere; }
/* Rounding of the page width clips the last pixel at the right edge. */
body { padding-right: 1pt; }
h1, h2 { font-family: ${SERIF}; font-weight: 600; }
h2 { display: flex; justify-content: space-between; align-items: baseline; padding: 13pt 0 5pt; font-size: 12.5pt; }
small, figcaption, th, dt, .footnote { font: 8pt/1.5 ${SANS_SERIF}; color: ${COLORS.textSecondary}; }
svg { display: block; width: 100%; }
.unbroken, tr, .dose, .photos, .body-map { break-inside: avoid; page-break-inside: avoid; }
.muted { color: ${COLORS.textSecondary}; }
.typed { white-space: pre-wrap; }
.tag { padding: 1pt 6pt; border: 1pt solid; border-radius: 4pt; font: bold 10pt ${SANS_SERIF}; }
.level { display: inline-block; min-width: 13pt; border-radius: 7pt; font-size: 8.5pt; line-height: 13pt; text-align: center; }
`;

const HEADER_STYLES = `
header { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 7pt; border-bottom: 1.5pt solid ${COLORS.accent}; }
h1 { font-size: 20pt; line-height: 1.4; }
h1 .tag { margin-left: 6pt; vertical-align: 3pt; }
.period { font-size: 11.5pt; font-weight: bold; }
.identity { flex: none; width: 34%; font-size: 8.5pt; color: ${COLORS.textSecondary}; text-align: right; }
.name-line { margin-top: 16pt; border-bottom: 0.75pt solid; text-align: left; }
.part { padding-top: 10pt; font-size: 9pt; }
.part small { display: inline-block; }
.part .tag { margin-right: 4pt; }
`;

const SUMMARY_STYLES = `
.figures { display: flex; margin-top: 10pt; }
.figures div { flex: 1; padding: 6pt 10pt 5pt; border-radius: 7pt; background: ${COLORS.background}; }
.figures div + div { margin-left: 6pt; }
.figures b { margin-right: 2pt; font-size: 19pt; line-height: 1.2; }
.footnote { padding-top: 5pt; }
.footnote b { display: inline-block; color: ${COLORS.text}; }
.chart text { font-size: 8px; fill: ${COLORS.textSecondary}; }
.chart .grid { stroke: ${RULE_COLOR}; stroke-width: 0.4; }
.chart .area { fill: ${COLORS.accent}; fill-opacity: 0.08; }
.chart .line { fill: none; stroke: ${COLORS.accent}; stroke-width: 1.3; stroke-linejoin: round; }
.chart .dot { stroke: ${COLORS.text}; stroke-width: 0.6; }
.chart .bars { stroke: ${COLORS.inputBorder}; }
.chart .doses { fill: ${COLORS.dose}; }
.sites::after { content: ''; display: block; clear: both; }
.sites table { float: right; width: 61%; }
.body-map { float: left; display: flex; justify-content: space-between; width: 36%; }
.body-map figure { width: 48%; }
.body-map figcaption { display: flex; justify-content: space-between; padding: 0 12%; }
.body-map path { stroke: ${COLORS.inputBorder}; stroke-width: 0.8; stroke-linejoin: round; }
.body-map .skin { fill: ${COLORS.footer}; }
.body-map .outline { fill: none; stroke: ${COLORS.text}; stroke-width: 3; }
.totals { width: 100%; border-collapse: collapse; }
.totals th, .totals td { padding: 1.5pt 3pt; border-bottom: 0.5pt solid ${RULE_COLOR}; text-align: right; white-space: nowrap; }
.totals th { border-bottom-color: ${COLORS.accent}; }
.totals tr > :first-child { text-align: left; white-space: normal; }
.dressings th + th { width: 15%; }
`;

const DETAIL_STYLES = `
.dose { display: flex; padding: 2pt 3pt; border-top: 0.5pt solid ${RULE_COLOR}; }
.dose time { flex: none; width: 33.3%; }
article { padding-bottom: 7pt; }
article:last-child { padding-bottom: 0; }
h3 { display: flex; align-items: baseline; padding: 6pt 0 1pt; border-top: 0.75pt solid ${COLORS.inputBorder}; font-size: 10.5pt; }
h3 time, h3 small, h3 .level { flex: none; }
h3 span { flex: 1; padding: 0 10pt; }
h3 small { margin-right: 8pt; font-size: 9pt; color: inherit; }
h3 .level { padding: 1pt 7pt; border-radius: 8pt; font-size: 9pt; }
.facts { font-size: 9pt; }
.facts span { display: inline-block; margin-right: 10pt; }
.facts small { margin-right: 2pt; }
.photos { display: flex; padding-top: 4pt; }
.photos figure { width: 32.4%; }
.photos figure + figure { margin-left: 1.4%; }
.photos img { display: block; height: auto; }
.photos figcaption { padding-top: 2pt; }
.photos time { display: inline-block; margin-left: 3pt; }
.photos b { color: ${COLORS.text}; }
.missing { padding: 52pt 4pt; border: 0.75pt dashed; color: ${COLORS.textSecondary}; font-size: 8.5pt; text-align: center; }
`;

const PAIN_STYLES = SYMPTOM_LEVELS.map((level) => {
  const { fill, text } = PAIN_COLORS[level];
  return `.pain-${level} { fill: ${fill}; background: ${fill}; color: ${text}; }`;
}).join('\n');

export const REPORT_STYLES =
  BASE_STYLES + HEADER_STYLES + SUMMARY_STYLES + DETAIL_STYLES + PAIN_STYLES;
