import { t } from '../i18n';
import { isDiskFullError } from '../domain/errors';
import { createResettableStore } from './stores';

interface DialogAction<Id extends string> {
  id: Id;
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
}

interface DialogOptions<Id extends string> {
  title: string;
  message?: string;
  actions?: DialogAction<Id>[];
  /** The label of the last button, which closes the dialog. Defaults to キャンセル. */
  dismissLabel?: string;
}

interface ConfirmationOptions extends Omit<DialogOptions<string>, 'actions'> {
  action: Omit<DialogAction<string>, 'id'>;
}

export interface DialogRequest extends DialogOptions<string> {
  close: (actionId: string | null) => void;
}

/** Requests wait in a queue, because iOS presents one modal at a time. */
export const useDialogStore = createResettableStore<{ requests: DialogRequest[] }>({
  requests: [],
});

/** Asks a question. Resolves to the id of the chosen action, or null if it was dismissed. */
export function showDialog<Id extends string>(options: DialogOptions<Id>): Promise<Id | null> {
  return new Promise((resolve) => {
    const request: DialogRequest = {
      ...options,
      close: (actionId) => {
        useDialogStore.setState(({ requests }) => ({
          requests: requests.filter((other) => other !== request),
        }));
        resolve(actionId as Id | null);
      },
    };
    useDialogStore.setState(({ requests }) => ({ requests: [...requests, request] }));
  });
}

/** Shows a message with only 閉じる, and resolves when it is closed. */
export async function showMessage(title: string, message: string): Promise<void> {
  await showDialog({ title, message, dismissLabel: t('common.close') });
}

/** Asks a question that has one action. Resolves to false if it was dismissed. */
export async function askConfirmation({
  action,
  ...options
}: ConfirmationOptions): Promise<boolean> {
  return (await showDialog({ ...options, actions: [{ id: 'confirm', ...action }] })) !== null;
}

/** Asks 削除する or キャンセル. */
export function confirmDeletion(title: string, message?: string): Promise<boolean> {
  return askConfirmation({
    title,
    message,
    action: { label: t('common.confirmDelete'), variant: 'danger' },
  });
}

/** Returns the wording for a failed action, which names a full disk if that was the cause. */
export function describeError(error: unknown): { title: string; message: string } {
  return isDiskFullError(error)
    ? { title: t('common.errors.diskFullTitle'), message: t('common.errors.diskFull') }
    : { title: t('common.errors.actionTitle'), message: t('common.errors.action') };
}

export function showError(error: unknown): Promise<void> {
  const { title, message } = describeError(error);
  return showMessage(title, message);
}
