import type { ReactElement } from 'react';
import * as v from 'valibot';

import { NewReminderForm } from '../../src/components/reminders/NewReminderForm';
import { ReminderEditor } from '../../src/components/reminders/ReminderEditor';
import { IntegerParameterSchema, LocalDateSchema } from '../../src/domain/routeParameters';
import { useRouteParameters } from '../../src/state/navigation';

const ParametersSchema = v.object({
  id: v.optional(IntegerParameterSchema),
  date: v.optional(LocalDateSchema),
});

/** Edits the reminder with `id`, or adds one, on `date` if that is given. */
export default function ReminderFormScreen(): ReactElement {
  const parameters = useRouteParameters(ParametersSchema);
  if (parameters === null) return <ReminderEditor id={null} />;
  const { id, date } = parameters;
  if (id === undefined) return <NewReminderForm key={date} date={date} />;
  return <ReminderEditor key={id} id={id} />;
}
