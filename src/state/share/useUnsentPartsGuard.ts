import { t } from '../../i18n';
import type { ShareStep } from '../../types/shareStep';
import { askConfirmation } from '../dialog';
import { useLeaveGuard } from '../useLeaveGuard';

function hasUnsentParts(step: ShareStep | null): boolean {
  if (step === null || step.kind === 'missingPhotos' || step.part.partCount === 1) return false;
  const isDelivered = step.kind === 'delivered' && step.status !== 'cancelled';
  return !isDelivered || step.part.partNumber < step.part.partCount;
}

export function confirmStopSending(): Promise<boolean> {
  return askConfirmation({
    title: t('share.leave.title'),
    message: t('share.leave.message'),
    action: { label: t('share.leave.confirm'), variant: 'danger' },
    dismissLabel: t('share.leave.continue'),
  });
}

/** Asks before leaving a split report that is partly sent, because it cannot be resumed. */
export function useUnsentPartsGuard(step: ShareStep | null): void {
  useLeaveGuard(hasUnsentParts(step), confirmStopSending);
}
