import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { RecordActions } from '../../../src/components/records/RecordActions';
import { RecordDetails } from '../../../src/components/records/RecordDetails';
import { NotFoundState } from '../../../src/components/ui/NotFoundState';
import { QueryContent } from '../../../src/components/ui/QueryContent';
import { StackScreen } from '../../../src/components/ui/StackScreen';
import { readRecord } from '../../../src/database/records';
import { IntegerParameterSchema } from '../../../src/domain/routeParameters';
import { useRouteParameters } from '../../../src/state/navigation';
import { useDatabaseQuery } from '../../../src/state/queries';

const ParametersSchema = v.object({ id: IntegerParameterSchema });

/** Record Detail: all fields of one record, with edit and delete. */
export default function RecordDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useRouteParameters(ParametersSchema);
  const query = useDatabaseQuery(
    ['record', parameters],
    async (sql) => parameters && readRecord(sql, parameters.id),
  );
  return (
    <StackScreen
      title={t('records.detail.title')}
      footer={query.data && <RecordActions record={query.data} />}
    >
      <QueryContent query={query} skeletonHeights={[206, 220, 96]}>
        {(record) =>
          record ? (
            <RecordDetails record={record} />
          ) : (
            <NotFoundState title={t('records.detail.notFoundTitle')} />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
