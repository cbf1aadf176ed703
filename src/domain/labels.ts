import { t } from '../i18n';
import type { BodySite } from '../types/bodySite';
import type { DressingType, DressingUnit } from '../types/dressing';

/** `12,345` */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `左ひざ・右ひじ` */
export function formatBodySites(bodySites: readonly BodySite[]): string {
  return bodySites.map((site) => t(`body.sites.${site}`)).join(t('common.listSeparator'));
}

/** `ガーゼ 7.5×10cm` */
export function formatDressingName({ name, size }: Pick<DressingType, 'name' | 'size'>): string {
  return size === '' ? name : `${name} ${size}`;
}

/** `3枚` */
export function formatDressingCount(count: number, unit: DressingUnit): string {
  return formatInteger(count) + t(`common.dressingUnits.${unit}`);
}

/**
 * Pairs each item with a label that is unique in the list, as voice control requires.
 * The second item with the same title gets ` (2)`, the third ` (3)`.
 */
export function assignUniqueLabels<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): { item: Item; label: string }[] {
  const usedLabels = new Set<string>();
  return items.map((item) => {
    const title = getTitle(item);
    let label = title;
    for (let suffix = 2; usedLabels.has(label); suffix += 1) {
      label = `${title} (${suffix})`;
    }
    usedLabels.add(label);
    return { item, label };
  });
}
