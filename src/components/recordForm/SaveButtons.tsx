import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

export const DOUBLE_TAP_INTERVAL_MS = 500;

interface SaveButtonsProps {
  /** True if these buttons replace the one just pressed, so a double tap would reach them. */
  isReplacement: boolean;
  isSaving: boolean;
  onSave: () => void;
  /** Omit it to hide 保存して次へ. */
  onSaveAndNext?: () => void;
}

/** 保存して次へ and 保存, for the form's footer. */
export function SaveButtons({
  isReplacement,
  isSaving,
  onSave,
  onSaveAndNext,
}: SaveButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [isIgnoringTaps, setIsIgnoringTaps] = useState(isReplacement);

  useEffect(() => {
    if (!isIgnoringTaps) return;
    const timer = setTimeout(() => setIsIgnoringTaps(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isIgnoringTaps]);

  return (
    <View style={{ pointerEvents: isIgnoringTaps ? 'none' : 'auto' }}>
      <ButtonRow>
        {onSaveAndNext && (
          <Button
            label={t('recordForm.saveAndNext')}
            variant="secondary"
            size="large"
            onPress={onSaveAndNext}
          />
        )}
        <Button
          label={t('common.save')}
          size="large"
          isBusy={isSaving}
          onPress={onSave}
          style={{ minWidth: 140 }}
        />
      </ButtonRow>
    </View>
  );
}
