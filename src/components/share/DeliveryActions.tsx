import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MAIL_BYTES } from '../../constants/share';
import type { PartRequest } from '../../services/shareReport';
import { navigateBack } from '../../state/navigation';
import type { ShareChannel } from '../../types/share';
import type { DeliveredStep } from '../../types/shareStep';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { SendActions } from './SendActions';

interface DeliveryActionsProps {
  step: DeliveredStep;
  isDisabled: boolean;
  onSendPart: (partRequest: PartRequest) => void;
}

/** What follows a hand-off: the same file again, and then the next part or the end. */
export function DeliveryActions({
  step: { job, part, bytes, status },
  isDisabled,
  onSendPart,
}: DeliveryActionsProps): ReactElement {
  const { t } = useTranslation();
  const nextPart = job.parts.find(({ partNumber }) => partNumber === part.partNumber + 1);

  function resendPart(channel: ShareChannel): void {
    onSendPart({
      job: { ...job, request: { ...job.request, channel } },
      part,
      // A file this large was handed off only with the user's consent.
      allowsOversize: bytes > MAX_MAIL_BYTES,
    });
  }

  if (status === 'cancelled') return <SendActions isDisabled={isDisabled} onSend={resendPart} />;
  return (
    <ButtonRow>
      <Button
        label={t('share.delivery.resend')}
        variant="secondary"
        size="large"
        isDisabled={isDisabled}
        onPress={() => resendPart(job.request.channel)}
      />
      {nextPart ? (
        <Button
          label={t('share.delivery.nextPart', { partNumber: nextPart.partNumber })}
          trailingIcon="arrow-forward"
          size="large"
          isDisabled={isDisabled}
          onPress={() => onSendPart({ job, part: nextPart, allowsOversize: false })}
        />
      ) : (
        <Button
          label={t('common.close')}
          size="large"
          isDisabled={isDisabled}
          onPress={navigateBack}
        />
      )}
    </ButtonRow>
  );
}
