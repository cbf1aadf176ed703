import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShareChannel } from '../../types/share';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface SendActionsProps {
  isDisabled: boolean;
  onSend: (channel: ShareChannel) => void;
}

/** The two ways to send a report. */
export function SendActions({ isDisabled, onSend }: SendActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        label={t('share.shareOtherwise')}
        variant="secondary"
        size="large"
        isDisabled={isDisabled}
        onPress={() => onSend('shareSheet')}
      />
      <Button
        label={t('share.sendByMail')}
        icon="mail-outline"
        size="large"
        isDisabled={isDisabled}
        onPress={() => onSend('mail')}
      />
    </ButtonRow>
  );
}
