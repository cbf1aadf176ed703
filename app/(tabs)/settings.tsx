import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { ListRow } from '../../src/components/ui/ListRow';
import { ScrollContent } from '../../src/components/ui/ScrollContent';
import { Section } from '../../src/components/ui/Section';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import { TabScreen } from '../../src/components/ui/TabScreen';
import { SPACING } from '../../src/constants/layout';
import { formatDate } from '../../src/domain/dateFormat';
import { toZonedTime } from '../../src/domain/time';
import { useDependencies } from '../../src/state/dependencies';
import { useSettings, useUpdateSettings } from '../../src/state/settings';
import { useToday } from '../../src/state/time';
import { useAction } from '../../src/state/useAction';

const THEMES = ['system', 'light', 'dark'] as const;

/** The Settings tab. */
export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const today = useToday();
  const { partnerProductUser, doctorEmail, theme, lastBackupAt } = useSettings();
  const [changeSettings] = useAction(useUpdateSettings());
  const backupStatus =
    lastBackupAt === null
      ? t('settings.backup.never')
      : t('settings.backup.last', {
          date: formatDate(toZonedTime(lastBackupAt, clock).localDate, today),
        });

  return (
    <TabScreen title={t('settings.title')}>
      <ScrollContent>
        <Section title={t('settings.sections.care')}>
          <Card variant="list">
            <SwitchRow
              icon="water-outline"
              label={t('settings.partnerProduct')}
              isOn={partnerProductUser}
              onChange={(isOn) => changeSettings({ partnerProductUser: isOn })}
            />
            <ListRow
              icon="notifications-outline"
              label={t('reminders.title')}
              onPress={() => router.navigate('/reminders')}
            />
            <ListRow
              icon="mail-outline"
              label={t('settings.doctorEmail.label')}
              description={doctorEmail ?? undefined}
              onPress={() => router.navigate('/doctor-email')}
            />
          </Card>
        </Section>
        <Section title={t('settings.sections.appearance')}>
          <SegmentedControl
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={theme}
            onChange={(value) => changeSettings({ theme: value })}
          />
        </Section>
        <Section title={t('settings.sections.data')}>
          <Card variant="list">
            <ListRow
              icon="archive-outline"
              label={t('settings.backup.label')}
              value={backupStatus}
              onPress={() => router.navigate('/backup')}
            />
            <ListRow
              icon="information-circle-outline"
              label={t('about.title')}
              onPress={() => router.navigate('/about')}
            />
          </Card>
        </Section>
        <Button
          label={t('settings.deleteAll.label')}
          variant="danger"
          size="large"
          icon="trash-outline"
          style={{ marginTop: SPACING.md }}
          onPress={() => router.navigate('/delete-all')}
        />
      </ScrollContent>
    </TabScreen>
  );
}
