import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BODY_MAP_REGIONS } from '../../constants/bodyMap';
import { SPACING } from '../../constants/layout';
import { chooseSite, listChipSites } from '../../domain/siteSelection';
import { updateDraft, useDraftField } from '../../state/recordForm/form';
import { useColors } from '../../state/theme';
import type { BodySite, BodyView } from '../../types/bodySite';
import { BodyFigure } from '../bodyMap/BodyFigure';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { Section } from '../ui/Section';
import { WrapRow } from '../ui/WrapRow';
import type { FormSectionProps } from './sectionProps';

const FIGURE_HEIGHT = 156;
/** On a narrower screen, or with larger text, the chips need the figure's room. */
const MIN_WIDTH_FOR_FIGURE = 350;

function chooseView(sites: readonly BodySite[]): BodyView {
  const countVisibleSites = (view: BodyView): number =>
    BODY_MAP_REGIONS[view].filter(({ site }) => sites.includes(site)).length;
  return countVisibleSites('back') > countVisibleSites('front') ? 'back' : 'front';
}

/** The likeliest sites as chips, beside a figure that shows the selection. */
export function SiteSection({
  form,
  error,
  frequentSites,
}: FormSectionProps & { frequentSites: readonly BodySite[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const bodySites = useDraftField(form, 'bodySites');
  const preselectedSites = useDraftField(form, 'preselectedSites');
  const isPreselected = preselectedSites.length > 0 && bodySites.length > 0;
  const chipSites = listChipSites(bodySites, [...form.initialDraft.bodySites, ...frequentSites]);

  return (
    <Section
      title={t('recordForm.sites.title')}
      accessory={t(isPreselected ? 'recordForm.sites.preselected' : 'recordForm.sites.multiple')}
    >
      <FieldError error={error} />
      <Card style={[styles.card, error && { borderColor: colors.danger }]}>
        {width / fontScale >= MIN_WIDTH_FOR_FIGURE && (
          <BodyFigure
            view={chooseView(bodySites)}
            height={FIGURE_HEIGHT}
            getFill={(site) => (bodySites.includes(site) ? colors.accent : undefined)}
          />
        )}
        <View style={styles.choices}>
          <WrapRow style={styles.chips}>
            {chipSites.map((site) => (
              <Chip
                key={site}
                label={t(`body.sites.${site}`)}
                isSelected={bodySites.includes(site)}
                onPress={() => updateDraft(form, (draft) => chooseSite(draft, site))}
                style={bodySites.includes(site) ? styles.selectedChip : styles.chip}
              />
            ))}
          </WrapRow>
          <Button
            label={t('recordForm.sites.openPicker')}
            variant="secondary"
            icon="body-outline"
            onPress={() => router.navigate('/record-form/sites')}
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  choices: { flex: 1, gap: SPACING.sm },
  chips: { gap: 6 },
  // The padding shrinks by the check mark's width, so that selecting a chip does not rewrap the rows.
  chip: { flexGrow: 1, paddingHorizontal: 14 },
  selectedChip: { flexGrow: 1, paddingHorizontal: 5, gap: 2 },
});
