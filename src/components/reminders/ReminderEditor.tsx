import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { readReminder } from '../../database/reminders';
import { useDatabaseQuery } from '../../state/queries';
import { useFirstValue } from '../../state/useFirstValue';
import { NotFoundState } from '../ui/NotFoundState';
import { QueryContent } from '../ui/QueryContent';
import { StackScreen } from '../ui/StackScreen';
import { ReminderForm } from './ReminderForm';

const SKELETON_HEIGHTS = [84, 92, 164, 148];

/** Loads a reminder and opens the form on it. `id` is null if the route's parameters are invalid. */
export function ReminderEditor({ id }: { id: number | null }): ReactElement {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['reminder', id], async (sql) =>
    id === null ? null : readReminder(sql, id),
  );

  // The form keeps the first result, because the query returns null after 削除.
  const initialReminder = useFirstValue(query.data);
  if (initialReminder) return <ReminderForm id={id} initialValues={initialReminder} />;

  return (
    <StackScreen title={t('reminders.form.editTitle')}>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {() => <NotFoundState title={t('reminders.form.notFound')} />}
      </QueryContent>
    </StackScreen>
  );
}
