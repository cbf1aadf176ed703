import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { NewDoseForm } from '../../src/components/doses/NewDoseForm';
import { StoredDoseForm } from '../../src/components/doses/StoredDoseForm';
import { NotFoundState } from '../../src/components/ui/NotFoundState';
import { StackScreen } from '../../src/components/ui/StackScreen';
import { IntegerParameterSchema, LocalDateSchema } from '../../src/domain/routeParameters';
import { useRouteParameters } from '../../src/state/navigation';
import { useSettings } from '../../src/state/settings';

const ParametersSchema = v.object({
  id: v.optional(IntegerParameterSchema),
  date: v.optional(LocalDateSchema),
});

/** Edits the dose with `id`, or adds one on `date` while the partner switch is on. */
export default function DoseFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { partnerProductUser } = useSettings();
  const { id, date } = useRouteParameters(ParametersSchema) ?? {};

  if (id !== undefined) return <StoredDoseForm key={id} id={id} />;
  if (date !== undefined && partnerProductUser) return <NewDoseForm key={date} date={date} />;
  return (
    <StackScreen title={t('doses.form.editTitle')}>
      <NotFoundState />
    </StackScreen>
  );
}
