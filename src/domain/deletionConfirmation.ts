import { t } from '../i18n';

/** Ignores spaces anywhere and the full stop that dictation appends. */
export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.replace(/[\s\u3002]/g, '') === t('settings.deleteAll.confirmationWord');
}
