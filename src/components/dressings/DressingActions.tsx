import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatDressingCount } from '../../domain/labels';
import { addBox, undoAddBox } from '../../services/dressingStock';
import { useServiceMutation } from '../../state/queries';
import { showToast } from '../../state/toast';
import { useAction } from '../../state/useAction';
import type { DressingType } from '../../types/dressing';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Divider } from '../ui/Divider';

/** The buttons of an expanded active type: 1箱追加, 数え直す and 編集. */
export function DressingActions({ type }: { type: DressingType }): ReactElement {
  const { t } = useTranslation();
  const runAddBox = useServiceMutation(addBox);
  const [undoBox] = useAction(useServiceMutation(undoAddBox));
  const [addOneBox, isAdding] = useAction(async () => {
    const box = await runAddBox(type.id);
    showToast({
      message: t('dressings.boxAdded', { amount: formatDressingCount(box.addedCount, type.unit) }),
      action: { label: t('common.undo'), onPress: () => undoBox(box) },
    });
  });

  return (
    <View style={styles.actions}>
      <Divider />
      <AppText variant="caption" color="textSecondary">
        {t('dressings.boxAndThreshold', {
          box: formatDressingCount(type.unitsPerBox, type.unit),
          threshold: formatDressingCount(type.lowStockAt, type.unit),
        })}
      </AppText>
      <ButtonRow>
        <Button label={t('dressings.addBox')} icon="add" isBusy={isAdding} onPress={addOneBox} />
        <Button
          label={t('dressings.recount.open')}
          variant="secondary"
          onPress={() => router.setParams({ recount: String(type.id) })}
        />
        <Button
          label={t('common.edit')}
          variant="secondary"
          onPress={() => router.navigate(`/dressing-form?id=${type.id}`)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
