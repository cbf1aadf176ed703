import * as v from 'valibot';

import { DEFAULT_UNITS_PER_BOX, DRESSING_UNITS } from '../constants/dressings';
import {
  MAX_DRESSING_NAME_LENGTH,
  MAX_DRESSING_SIZE_LENGTH,
  MAX_TYPED_QUANTITY,
} from '../constants/limits';
import { t } from '../i18n';
import type { DressingType, DressingTypeInput, DressingUnit } from '../types/dressing';
import { formatDressingName } from './labels';
import {
  createIntegerSchema,
  createNameSchema,
  createTextSchema,
  normalizeTypedText,
} from './validation';

export interface DressingFormValues {
  name: string;
  size: string;
  unit: DressingUnit;
  stock: string;
  unitsPerBox: string;
  lowStockAt: string;
}

export const RecountFormSchema = v.object({
  stock: createIntegerSchema(t('dressings.fields.stock'), 0, MAX_TYPED_QUANTITY),
});

/** Added boxes can take `initialStock` past the typed limit, which must not block an edit. */
export function createDressingFormSchema(
  initialStock: number,
): v.GenericSchema<DressingFormValues, DressingTypeInput> {
  const maxStock = Math.max(MAX_TYPED_QUANTITY, initialStock);
  return v.object({
    name: createNameSchema(t('dressings.fields.name'), MAX_DRESSING_NAME_LENGTH),
    size: v.pipe(
      v.string(),
      v.trim(),
      createTextSchema(t('dressings.fields.size'), MAX_DRESSING_SIZE_LENGTH),
    ),
    unit: v.picklist(DRESSING_UNITS),
    stock: createIntegerSchema(t('dressings.fields.stock'), 0, maxStock),
    unitsPerBox: createIntegerSchema(t('dressings.fields.unitsPerBox'), 1, MAX_TYPED_QUANTITY),
    lowStockAt: createIntegerSchema(t('dressings.fields.lowStockAt'), 0, MAX_TYPED_QUANTITY),
  });
}

/** Returns the text that the form's fields start with. `type` is null for a new type. */
export function createDressingFormValues(type: DressingType | null): DressingFormValues {
  return {
    name: type?.name ?? '',
    size: type?.size ?? '',
    unit: type?.unit ?? 'sheet',
    stock: String(type?.stock ?? ''),
    unitsPerBox: String(type?.unitsPerBox ?? DEFAULT_UNITS_PER_BOX),
    lowStockAt: String(type?.lowStockAt ?? 0),
  };
}

/**
 * Returns true if another active type reads the same as `candidate`. Widths are folded, since
 * neither a reader nor voice control can tell `５ｃｍ` from `5cm`.
 */
export function hasActiveDuplicate(
  types: readonly DressingType[],
  candidate: Pick<DressingType, 'name' | 'size'> & { id: number | null },
): boolean {
  const label = normalizeTypedText(formatDressingName(candidate));
  return types.some(
    (type) =>
      !type.isArchived &&
      type.id !== candidate.id &&
      normalizeTypedText(formatDressingName(type)) === label,
  );
}
