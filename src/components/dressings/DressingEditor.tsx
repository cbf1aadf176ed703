import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findDressingType } from '../../services/dressingTypes';
import { useServiceQuery } from '../../state/queries';
import { useFirstValue } from '../../state/useFirstValue';
import { NotFoundState } from '../ui/NotFoundState';
import { QueryContent } from '../ui/QueryContent';
import { StackScreen } from '../ui/StackScreen';
import { DressingForm } from './DressingForm';

const SKELETON_HEIGHTS = [294, 298];

/** Loads a type and opens the form on it. `id` is null if the route's id was invalid. */
export function DressingEditor({ id }: { id: number | null }): ReactElement {
  const { t } = useTranslation();
  const query = useServiceQuery(['dressingType', id], async (dependencies) =>
    id === null ? null : findDressingType(dependencies, id),
  );

  // The form keeps the first result: a later one may have another stock, or none after 削除.
  const initialType = useFirstValue(query.data);
  if (initialType) return <DressingForm type={initialType} />;

  return (
    <StackScreen title={t('dressings.form.editTitle')}>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {() => <NotFoundState title={t('dressings.form.notFound')} />}
      </QueryContent>
    </StackScreen>
  );
}
