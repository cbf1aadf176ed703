import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SYMPTOM_LEVELS } from '../../constants/symptoms';
import { updateDraft, useDraftField } from '../../state/recordForm/form';
import { FieldError } from '../ui/FieldError';
import { Section } from '../ui/Section';
import { WrapRow } from '../ui/WrapRow';
import { PainButton } from './PainButton';
import type { FormSectionProps } from './sectionProps';

/** The six pain buttons. */
export function PainSection({ form, error }: FormSectionProps): ReactElement {
  const { t } = useTranslation();
  const painLevel = useDraftField(form, 'painLevel');
  return (
    <Section title={t('recordForm.pain.title')}>
      <FieldError error={error} />
      <WrapRow>
        {SYMPTOM_LEVELS.map((level) => (
          <PainButton
            key={level}
            level={level}
            isSelected={level === painLevel}
            onPress={() => updateDraft(form, () => ({ painLevel: level }))}
          />
        ))}
      </WrapRow>
    </Section>
  );
}
