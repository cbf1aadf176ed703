import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatBodySites } from '../../domain/labels';
import { chooseSite, type SiteSelection } from '../../domain/siteSelection';
import { updateDraft, useDraftField, type RecordForm } from '../../state/recordForm/form';
import { useColors } from '../../state/theme';
import { useLeaveGuard } from '../../state/useLeaveGuard';
import type { BodySite } from '../../types/bodySite';
import { BodyMap } from '../bodyMap/BodyMap';
import { BodySiteChips } from '../bodyMap/BodySiteChips';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ScrollContent } from '../ui/ScrollContent';
import { StackScreen } from '../ui/StackScreen';

/** Chooses sites on the body map or by chips. 決定 applies them to `form`. */
export function SitePicker({ form }: { form: RecordForm }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formSites = useDraftField(form, 'bodySites');
  const preselectedSites = useDraftField(form, 'preselectedSites');
  const [selection, setSelection] = useState<SiteSelection>({
    bodySites: formSites,
    preselectedSites,
  });
  const { bodySites } = selection;
  const leaveScreen = useLeaveGuard(bodySites.join() !== formSites.join());

  function pressSite(site: BodySite): void {
    setSelection((current) => chooseSite(current, site));
  }

  function confirmSelection(): void {
    updateDraft(form, () => selection);
    leaveScreen();
  }

  const footer = (
    <View style={styles.footer}>
      <View style={styles.half}>
        <AppText variant="bodyStrong">
          {t('recordForm.sites.selectedTotal', { total: bodySites.length })}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {formatBodySites(bodySites) || t('recordForm.sites.noneSelected')}
        </AppText>
      </View>
      <Button
        label={t('common.done')}
        size="large"
        onPress={confirmSelection}
        style={styles.half}
      />
    </View>
  );

  return (
    <StackScreen title={t('recordForm.sites.pickerTitle')} footer={footer}>
      <ScrollContent>
        <Card style={styles.map}>
          <BodyMap
            getFill={(site) => (bodySites.includes(site) ? colors.accent : undefined)}
            onSitePress={pressSite}
          />
        </Card>
        <BodySiteChips selectedSites={bodySites} onSitePress={pressSite} />
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  map: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  half: { flex: 1 },
});
