import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { readDose } from '../../database/doses';
import { useDatabaseQuery } from '../../state/queries';
import { useFirstValue } from '../../state/useFirstValue';
import { NotFoundState } from '../ui/NotFoundState';
import { QueryContent } from '../ui/QueryContent';
import { StackScreen } from '../ui/StackScreen';
import { DoseForm } from './DoseForm';

/** Loads the dose with `id` into the form. */
export function StoredDoseForm({ id }: { id: number }): ReactElement {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['dose', id], (sql) => readDose(sql, id));
  // The first result is kept, so the screen does not turn to "not found" as it closes after 削除.
  const dose = useFirstValue(query.data);

  if (dose) return <DoseForm id={id} initialValues={dose} />;
  return (
    <StackScreen title={t('doses.form.editTitle')}>
      <QueryContent query={query} skeletonHeights={[196, 140]}>
        {() => <NotFoundState title={t('doses.form.notFound')} />}
      </QueryContent>
    </StackScreen>
  );
}
