import {
  deleteDressingType,
  insertDressingType,
  readDressingStock,
  readDressingTypes,
  updateDressingArchived,
  updateDressingDetails,
  updateRecountedStock,
} from '../database/dressingTypes';
import { hasDressingUses } from '../database/dressingUses';
import { hasActiveDuplicate } from '../domain/dressingForm';
import type { DressingTypeInput, EditableDressingType } from '../types/dressing';
import type { AppDependencies } from './dependencies';

/** `duplicate` means that an active type has the same name and size, and nothing was written. */
type DressingSaveResult = 'saved' | 'duplicate';

interface DressingTypeEdit {
  id: number;
  input: DressingTypeInput;
  /** The stock that the form showed when it opened. */
  initialStock: number;
}

export function findDressingType(
  { database }: AppDependencies,
  id: number,
): Promise<EditableDressingType | null> {
  return database.read(async (sql) => {
    const type = (await readDressingTypes(sql)).find((candidate) => candidate.id === id);
    return type ? { ...type, isUsed: await hasDressingUses(sql, id) } : null;
  });
}

export function createDressingType(
  { database }: AppDependencies,
  input: DressingTypeInput,
): Promise<DressingSaveResult> {
  return database.write(async (sql) => {
    if (hasActiveDuplicate(await readDressingTypes(sql), { ...input, id: null }))
      return 'duplicate';
    await insertDressingType(sql, input);
    return 'saved';
  });
}

/**
 * An `input.stock` that differs from `initialStock` is a recount. One that equals it is not
 * written, so that a change to the stock while the form was open is kept.
 */
export function editDressingType(
  { database }: AppDependencies,
  { id, input, initialStock }: DressingTypeEdit,
): Promise<DressingSaveResult> {
  return database.write(async (sql) => {
    const { isArchived } = await readDressingStock(sql, id);
    const isDuplicate = hasActiveDuplicate(await readDressingTypes(sql), { ...input, id });
    if (isDuplicate && !isArchived) return 'duplicate';

    await updateDressingDetails(sql, id, input);
    if (input.stock !== initialStock) await updateRecountedStock(sql, id, input.stock);
    return 'saved';
  });
}

/** A type that a record uses is archived instead of deleted, so that history keeps its name. */
export function removeDressingType(
  { database }: AppDependencies,
  id: number,
): Promise<'archived' | 'deleted'> {
  return database.write(async (sql) => {
    if (await hasDressingUses(sql, id)) {
      await updateDressingArchived(sql, id, true);
      return 'archived';
    }
    await deleteDressingType(sql, id);
    return 'deleted';
  });
}

export function restoreDressingType(
  { database }: AppDependencies,
  id: number,
): Promise<DressingSaveResult> {
  return database.write(async (sql) => {
    const type = await readDressingStock(sql, id);
    if (hasActiveDuplicate(await readDressingTypes(sql), type)) return 'duplicate';
    await updateDressingArchived(sql, id, false);
    return 'saved';
  });
}
