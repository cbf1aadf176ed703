import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import { DraftPhotoViewer } from '../../../src/components/recordForm/DraftPhotoViewer';
import { IntegerParameterSchema } from '../../../src/domain/routeParameters';
import { useRouteParameters } from '../../../src/state/navigation';
import { useActiveFormStore } from '../../../src/state/recordForm/form';

const ParametersSchema = v.object({ index: IntegerParameterSchema });

/** The open form's photo viewer. */
export default function DraftPhotoRoute(): ReactElement {
  const { form } = useActiveFormStore();
  const parameters = useRouteParameters(ParametersSchema);
  if (!form) return <Redirect href="/record-form" />;
  return <DraftPhotoViewer form={form} initialIndex={parameters?.index ?? 0} />;
}
