import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatDressingCount } from '../../domain/labels';
import { restoreDressingType } from '../../services/dressingTypes';
import { showMessage } from '../../state/dialog';
import { useServiceMutation } from '../../state/queries';
import { showToast } from '../../state/toast';
import { useAction } from '../../state/useAction';
import type { DressingType } from '../../types/dressing';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ListRow } from '../ui/ListRow';

interface ArchivedDressingRowProps {
  type: DressingType;
  label: string;
  isExpanded: boolean;
  onToggle: () => void;
}

/** An archived type. Expanding it offers to restore or edit it. */
export function ArchivedDressingRow({
  type,
  label,
  isExpanded,
  onToggle,
}: ArchivedDressingRowProps): ReactElement {
  const { t } = useTranslation();
  const runRestore = useServiceMutation(restoreDressingType);
  const [restoreType, isRestoring] = useAction(async () => {
    if ((await runRestore(type.id)) === 'duplicate') {
      await showMessage(t('dressings.archive.duplicateTitle'), t('dressings.archive.duplicate'));
      return;
    }
    showToast({ message: t('dressings.archive.restored') });
  });

  return (
    <View>
      <ListRow
        label={label}
        icon="archive-outline"
        value={t('dressings.archive.stock', { amount: formatDressingCount(type.stock, type.unit) })}
        isExpanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && (
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              label={t('dressings.archive.restore')}
              icon="arrow-undo-outline"
              isBusy={isRestoring}
              onPress={restoreType}
            />
            <Button
              label={t('common.edit')}
              variant="secondary"
              onPress={() => router.navigate(`/dressing-form?id=${type.id}`)}
            />
          </ButtonRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: SPACING.lg },
});
