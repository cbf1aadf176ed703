import type { ReactElement } from 'react';
import * as v from 'valibot';

import { DressingEditor } from '../../src/components/dressings/DressingEditor';
import { DressingForm } from '../../src/components/dressings/DressingForm';
import { IntegerParameterSchema } from '../../src/domain/routeParameters';
import { useRouteParameters } from '../../src/state/navigation';

const ParametersSchema = v.object({ id: v.optional(IntegerParameterSchema) });

/** Adds a dressing type, or edits the one that `id` names. */
export default function DressingFormScreen(): ReactElement {
  const parameters = useRouteParameters(ParametersSchema);
  if (parameters === null) return <DressingEditor id={null} />;
  if (parameters.id === undefined) return <DressingForm type={null} />;
  return <DressingEditor key={parameters.id} id={parameters.id} />;
}
