import type { ReactNode } from 'react';

import { labelRecords } from '../../domain/recordLabels';
import { useToday } from '../../state/time';
import type { RecordSummary } from '../../types/record';
import { RecordRow } from './RecordRow';

/** The rows of one day's records. The parent sets the gap between them. */
export function RecordRows({ records }: { records: readonly RecordSummary[] }): ReactNode {
  const today = useToday();
  return labelRecords(records, today).map(({ item, label }) => (
    <RecordRow key={item.id} record={item} label={label} />
  ));
}
