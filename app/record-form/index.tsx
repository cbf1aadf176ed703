import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { RecordFormFlow } from '../../src/components/recordForm/RecordFormFlow';
import { NotFoundState } from '../../src/components/ui/NotFoundState';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { StackScreen } from '../../src/components/ui/StackScreen';
import {
  BodySiteSchema,
  IntegerParameterSchema,
  LocalDateSchema,
} from '../../src/domain/routeParameters';
import { loadRecordForm } from '../../src/services/loadRecordForm';
import { useRouteParameters } from '../../src/state/navigation';
import { useServiceQuery } from '../../src/state/queries';

const ParametersSchema = v.object({
  recordId: v.optional(IntegerParameterSchema),
  date: v.optional(LocalDateSchema),
  bodySite: v.optional(BodySiteSchema),
  resume: v.optional(v.literal('true')),
});

/** Creates a record, or edits the one that `recordId` names. */
export default function RecordFormRoute(): ReactElement {
  const { t } = useTranslation();
  const parameters = useRouteParameters(ParametersSchema);
  const recordId = parameters?.recordId ?? null;
  const title = t(recordId === null ? 'recordForm.newTitle' : 'recordForm.editTitle');
  // A result cached by an earlier visit would miss the draft that was stored since.
  const visitId = useId();
  const query = useServiceQuery(
    ['recordForm', visitId, parameters],
    async (dependencies) => parameters && loadRecordForm(dependencies, { ...parameters, recordId }),
    { gcTime: 0 },
  );

  if (query.data) {
    return (
      <RecordFormFlow
        title={title}
        recordId={recordId}
        start={query.data}
        shouldResume={parameters?.resume === 'true'}
      />
    );
  }
  return (
    <StackScreen title={title}>
      <QueryContent query={query} skeletonHeights={[36, 236, 36, 168]}>
        {() => <NotFoundState title={t('records.detail.notFoundTitle')} />}
      </QueryContent>
    </StackScreen>
  );
}
