import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationProblem } from '../../services/getReminderOverview';
import { requestNotificationPermission } from '../../services/requestNotificationPermission';
import { syncReminders } from '../../services/syncReminders';
import { useDependencies } from '../../state/dependencies';
import { useServiceMutation } from '../../state/queries';
import { useAction } from '../../state/useAction';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

/** Says why notifications will not arrive, and offers what fixes it. */
export function NotificationBanner({ problem }: { problem: NotificationProblem }): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useDependencies();
  const [openSettings] = useAction(systemSettings.openAppSettings);
  const [requestPermission] = useAction(useServiceMutation(requestNotificationPermission));
  const [retrySync, isSyncing] = useAction(useServiceMutation(syncReminders));

  return (
    <Banner
      icon={problem === 'failed' ? 'alert-circle-outline' : 'notifications-off-outline'}
      title={t(`reminders.banner.${problem}.title`)}
      message={t(`reminders.banner.${problem}.message`)}
    >
      <ButtonRow>
        {problem === 'failed' && (
          <Button
            label={t('common.retry')}
            variant="secondary"
            isBusy={isSyncing}
            onPress={retrySync}
          />
        )}
        {problem === 'undetermined' ? (
          <Button
            label={t('reminders.banner.allow')}
            variant="secondary"
            onPress={requestPermission}
          />
        ) : (
          <Button label={t('common.openSettings')} variant="secondary" onPress={openSettings} />
        )}
      </ButtonRow>
    </Banner>
  );
}
