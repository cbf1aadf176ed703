import type { ColorName } from '../../constants/colors';
import { formatInteger } from '../../domain/labels';
import { t } from '../../i18n';
import type { DressingStatus } from '../../types/dressing';
import type { IconName } from '../ui/Icon';

interface StockDescription {
  /** Null if the stock is not low and there is no forecast. */
  text: string | null;
  icon: IconName;
  color: ColorName;
  fill: ColorName;
}

function formatForecast(daysRemaining: number | null): string | null {
  if (daysRemaining === null) return null;
  return daysRemaining === 0
    ? t('dressings.underOneDay')
    : t('dressings.daysRemaining', { days: formatInteger(daysRemaining) });
}

/** Returns a type's tag and icon. The icon changes too, so that colour alone never means low. */
export function describeStock({ stock, isLow, daysRemaining }: DressingStatus): StockDescription {
  if (stock === 0) {
    const text = t('dressings.outOfStock');
    return { text, icon: 'alert-circle-outline', color: 'danger', fill: 'dangerFill' };
  }
  const forecast = formatForecast(daysRemaining);
  if (isLow) {
    const text = forecast ?? t('dressings.low');
    return { text, icon: 'alert-circle-outline', color: 'warning', fill: 'warningFill' };
  }
  return { text: forecast, icon: 'layers-outline', color: 'accent', fill: 'inset' };
}
