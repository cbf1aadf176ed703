import type { ReactElement } from 'react';
import * as v from 'valibot';

import { ReminderEditor } from '../../src/components/reminders/ReminderEditor';
import { ReminderForm } from '../../src/components/reminders/ReminderForm';
import { IntegerParameterSchema } from '../../src/domain/routeParameters';
import { useRouteParameters } from '../../src/state/navigation';

const ParametersSchema = v.object({ id: v.optional(IntegerParameterSchema) });

/** Adds a reminder, or edits the one that `id` names. */
export default function ReminderFormScreen(): ReactElement {
  const parameters = useRouteParameters(ParametersSchema);
  if (parameters === null) return <ReminderEditor id={null} />;
  if (parameters.id === undefined) return <ReminderForm reminder={null} />;
  return <ReminderEditor key={parameters.id} id={parameters.id} />;
}
