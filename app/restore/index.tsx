import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreIntroduction } from '../../src/components/backup/RestoreIntroduction';
import { RestoreReview } from '../../src/components/backup/RestoreReview';
import { TaskProgress } from '../../src/components/backup/TaskProgress';
import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { ButtonRow } from '../../src/components/ui/ButtonRow';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { ProgressPanel } from '../../src/components/ui/ProgressPanel';
import { ScrollContent } from '../../src/components/ui/ScrollContent';
import { StackScreen } from '../../src/components/ui/StackScreen';
import { useRestoreFlow, type RestoreFlow } from '../../src/state/useRestoreFlow';

function RestoreBody({ flow }: { flow: RestoreFlow }): ReactElement {
  const { t } = useTranslation();
  const { step, taskStatus, cancelCheck } = flow;
  if (taskStatus) {
    const title = t('backup.restore.checkingTitle');
    return <TaskProgress title={title} status={taskStatus} onCancel={cancelCheck} />;
  }
  switch (step.name) {
    case 'start':
      return <RestoreIntroduction />;
    case 'review':
      return <RestoreReview restore={step.restore} />;
    case 'failed':
      return (
        <ScrollContent>
          <EmptyState icon="alert-circle-outline" {...step.failure} />
          <Banner
            tone="neutral"
            icon="shield-checkmark-outline"
            title={t('backup.restore.unchanged')}
          />
        </ScrollContent>
      );
    case 'replacing':
    case 'done':
      return (
        <ScrollContent>
          <EmptyState
            icon="swap-horizontal-outline"
            title={t('backup.restore.replacingTitle')}
            message={t('backup.restore.cannotLeave')}
          >
            <ProgressPanel message={t('backup.restore.replacing')} progress={step.progress} />
          </EmptyState>
        </ScrollContent>
      );
  }
}

/** Picks a backup, compares it with the device's data and replaces that data. */
export default function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const flow = useRestoreFlow();
  const { step } = flow;

  function renderFooter(): ReactNode {
    if (flow.taskStatus || step.name === 'replacing' || step.name === 'done') return null;
    return step.name === 'review' ? (
      <ButtonRow>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          size="large"
          onPress={() => flow.cancelReview(step.restore)}
        />
        <Button
          label={t('backup.review.start')}
          icon="download-outline"
          size="large"
          onPress={() => flow.replaceData(step.restore)}
        />
      </ButtonRow>
    ) : (
      <Button
        label={t(step.name === 'failed' ? 'backup.restore.pickAgain' : 'backup.restore.pick')}
        icon="folder-open-outline"
        size="large"
        onPress={flow.pickBackup}
      />
    );
  }

  return (
    <StackScreen title={t('backup.restore.title')} footer={renderFooter()}>
      <RestoreBody flow={flow} />
    </StackScreen>
  );
}
