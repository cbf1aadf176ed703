import type { RecordForm } from '../../state/recordForm/form';
import type { FieldErrorState } from '../../state/useFieldErrors';

export interface FormSectionProps {
  form: RecordForm;
  error: FieldErrorState | undefined;
}
