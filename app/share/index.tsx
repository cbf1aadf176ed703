import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildProgress } from '../../src/components/share/BuildProgress';
import { DeliveryActions } from '../../src/components/share/DeliveryActions';
import { DeliveryResult } from '../../src/components/share/DeliveryResult';
import { MissingPhotosPrompt } from '../../src/components/share/MissingPhotosPrompt';
import { OversizeChoiceList } from '../../src/components/share/OversizeChoiceList';
import { SendActions } from '../../src/components/share/SendActions';
import { ShareFields } from '../../src/components/share/ShareFields';
import { Button } from '../../src/components/ui/Button';
import { StackScreen } from '../../src/components/ui/StackScreen';
import { useShareFlow } from '../../src/state/share/useShareFlow';
import { useShareForm } from '../../src/state/share/useShareForm';
import { useUnsentPartsGuard } from '../../src/state/share/useUnsentPartsGuard';
import type { ShareChannel } from '../../src/types/share';

/**
 * Share Records. Its steps replace the body instead of opening dialogs, because iOS cannot present
 * the mail composer while a modal is closing.
 */
export default function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useShareForm();
  const flow = useShareFlow();
  const { step, progress } = flow;
  useUnsentPartsGuard(step);

  function sendReport(channel: ShareChannel): void {
    const request = form.submitForm(channel);
    if (request) flow.startSharing(request);
  }

  // キャンセル never takes the position of the control that started the build, where the second tap
  // of a double tap would press it. In these steps, that control is in the body.
  const hasCancelInFooter = step?.kind === 'missingPhotos' || step?.kind === 'oversize';

  function renderBody(): ReactNode {
    if (progress) {
      return (
        <BuildProgress
          progress={progress}
          onCancel={hasCancelInFooter ? undefined : flow.cancelBuild}
        />
      );
    }
    if (!step) return <ShareFields form={form} />;
    if (step.kind === 'delivered') return <DeliveryResult step={step} />;
    if (step.kind === 'missingPhotos')
      return <MissingPhotosPrompt step={step} onSend={flow.startSharing} />;
    return <OversizeChoiceList step={step} flow={flow} onChangeContent={form.changeContent} />;
  }

  function renderFooter(): ReactNode {
    const isBusy = progress !== null;
    if (!step) return <SendActions isDisabled={isBusy} onSend={sendReport} />;
    if (step.kind === 'delivered') {
      return <DeliveryActions step={step} isDisabled={isBusy} onSendPart={flow.sendPart} />;
    }
    return (
      <Button
        label={t(isBusy ? 'common.cancel' : 'share.changeOptions')}
        variant="secondary"
        size="large"
        isDisabled={progress?.stage === 'opening'}
        onPress={isBusy ? flow.cancelBuild : flow.returnToOptions}
      />
    );
  }

  return (
    <StackScreen title={t('share.title')} footer={renderFooter()}>
      {renderBody()}
    </StackScreen>
  );
}
