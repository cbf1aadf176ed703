import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { ClinicStockWarning } from '../../src/components/dressings/ClinicStockWarning';
import { DressingList } from '../../src/components/dressings/DressingList';
import { RecountDialog } from '../../src/components/dressings/RecountDialog';
import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { ScrollContent } from '../../src/components/ui/ScrollContent';
import { TabScreen } from '../../src/components/ui/TabScreen';
import { SPACING, TARGET_SIZE } from '../../src/constants/layout';
import { IntegerParameterSchema } from '../../src/domain/routeParameters';
import { useRouteParameters } from '../../src/state/navigation';
import { useDressingStatuses } from '../../src/state/useDressingStatuses';

const RecountParametersSchema = v.object({ recount: IntegerParameterSchema });
const SKELETON_HEIGHTS = [142, 142, 142];

/** The Dressings tab. The `recount` parameter opens 数え直す for the type with that id. */
export default function DressingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDressingStatuses();
  const recountId = useRouteParameters(RecountParametersSchema)?.recount;
  const recountType = query.data?.find((status) => status.id === recountId);
  const isEmpty = query.data?.every((status) => status.isArchived) ?? false;
  const addButtonProps = {
    label: t('dressings.add'),
    icon: 'add',
    onPress: () => router.navigate('/dressing-form'),
  } as const;

  return (
    <TabScreen
      title={t('dressings.title')}
      headerAction={!isEmpty && <Button {...addButtonProps} variant="pill" />}
    >
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(statuses) => (
          <ScrollContent style={!isEmpty && styles.list}>
            {isEmpty && (
              <EmptyState
                icon="layers-outline"
                title={t('dressings.empty.title')}
                message={t('dressings.empty.message')}
              >
                <Button {...addButtonProps} size="large" />
              </EmptyState>
            )}
            <ClinicStockWarning statuses={statuses} />
            <DressingList statuses={statuses} />
          </ScrollContent>
        )}
      </QueryContent>
      {recountType && (
        <RecountDialog
          key={recountType.id}
          type={recountType}
          onClose={() => router.setParams({ recount: undefined })}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  // Leaves room to scroll the last row's buttons clear of the undo toast.
  list: { paddingBottom: TARGET_SIZE.large + SPACING.xxl },
});
