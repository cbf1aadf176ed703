import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupOverview } from '../../src/components/backup/BackupOverview';
import { BackupResult } from '../../src/components/backup/BackupResult';
import { TaskProgress } from '../../src/components/backup/TaskProgress';
import { Button } from '../../src/components/ui/Button';
import { ButtonRow } from '../../src/components/ui/ButtonRow';
import { StackScreen } from '../../src/components/ui/StackScreen';
import { useBackupFlow } from '../../src/state/useBackupFlow';

/** Makes a backup file and hands it to the share sheet. */
export default function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { step, taskStatus, ...flow } = useBackupFlow();
  const title = t('backup.title');

  if (taskStatus) {
    return (
      <StackScreen title={title}>
        <TaskProgress
          title={t('backup.progress.creatingTitle')}
          status={taskStatus}
          onCancel={flow.cancelBackup}
        />
      </StackScreen>
    );
  }

  if (step.name === 'overview') {
    const footer = (
      <Button
        label={t('backup.create')}
        icon="archive-outline"
        size="large"
        onPress={flow.startBackup}
      />
    );
    return (
      <StackScreen title={title} footer={footer}>
        <BackupOverview />
      </StackScreen>
    );
  }

  const footer =
    step.name === 'ready' ? (
      <Button
        label={t('backup.ready.share')}
        icon="share-outline"
        size="large"
        isBusy={flow.isSharing}
        onPress={() => flow.shareFile(step.backup)}
      />
    ) : (
      <ButtonRow>
        <Button
          label={t('backup.shared.notSaved')}
          variant="secondary"
          size="large"
          onPress={flow.denySaved}
        />
        <Button
          label={t('backup.shared.saved')}
          icon="checkmark"
          size="large"
          onPress={() => flow.confirmSaved(step.backup)}
        />
      </ButtonRow>
    );
  return (
    <StackScreen title={title} footer={footer}>
      <BackupResult stepName={step.name} backup={step.backup} />
    </StackScreen>
  );
}
