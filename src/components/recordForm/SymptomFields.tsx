import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { SKIN_CONDITIONS, SYMPTOM_LEVELS } from '../../constants/symptoms';
import { toggleItem } from '../../domain/recordDraft';
import { updateDraft, useDraftField, type RecordForm } from '../../state/recordForm/form';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { WrapRow } from '../ui/WrapRow';

/** A row that expands to the optional itch level and skin conditions. */
export function SymptomFields({ form }: { form: RecordForm }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const itchLevel = useDraftField(form, 'itchLevel');
  const skinConditions = useDraftField(form, 'skinConditions');
  const summary = [
    ...(itchLevel === null ? [] : [t('symptoms.itch', { level: itchLevel })]),
    ...skinConditions.map((condition) => t(`symptoms.skinConditions.${condition}`)),
  ].join(t('common.listSeparator'));

  return (
    <View>
      <ListRow
        label={t('recordForm.symptoms.title')}
        icon="leaf-outline"
        value={summary === '' ? t('common.optional') : undefined}
        // A summary that grew while expanded would move the chips under the user's finger.
        description={isExpanded ? undefined : summary}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.fields}>
          <AppText variant="captionStrong" color="textSecondary">
            {t('recordForm.symptoms.itch')}
          </AppText>
          <WrapRow>
            {SYMPTOM_LEVELS.map((level) => (
              <Chip
                key={level}
                label={t('symptoms.itch', { level })}
                hint={t(`symptoms.levels.${level}`)}
                isSelected={level === itchLevel}
                onPress={() =>
                  updateDraft(form, () => ({ itchLevel: level === itchLevel ? null : level }))
                }
                style={styles.chip}
              />
            ))}
          </WrapRow>
          <AppText variant="captionStrong" color="textSecondary" style={styles.skinTitle}>
            {t('recordForm.symptoms.skin')}
          </AppText>
          <WrapRow>
            {SKIN_CONDITIONS.map((condition) => (
              <Chip
                key={condition}
                label={t(`symptoms.skinConditions.${condition}`)}
                isSelected={skinConditions.includes(condition)}
                onPress={() =>
                  updateDraft(form, (draft) => ({
                    skinConditions: toggleItem(draft.skinConditions, condition),
                  }))
                }
                style={styles.chip}
              />
            ))}
          </WrapRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  skinTitle: { marginTop: SPACING.sm },
  chip: { flexGrow: 1, minWidth: '31.2%', paddingHorizontal: 2, gap: 2 },
});
