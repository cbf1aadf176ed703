import type { ReactElement } from 'react';

import { BackupNotice } from '../../src/components/backup/BackupNotice';
import { LowStockNotice } from '../../src/components/dressings/LowStockNotice';
import { HeroScrollView } from '../../src/components/home/HeroScrollView';
import { HomeHeader } from '../../src/components/home/HomeHeader';
import { LogDoseCard } from '../../src/components/home/LogDoseCard';
import { NewRecordCard } from '../../src/components/home/NewRecordCard';
import { TodaySection } from '../../src/components/home/TodaySection';
import { DraftNotice } from '../../src/components/recordForm/DraftNotice';
import { NextReminderCard } from '../../src/components/reminders/NextReminderCard';
import { Screen } from '../../src/components/ui/Screen';
import { useSettings } from '../../src/state/settings';

/** Today at a glance, with the two daily actions first. */
export default function HomeScreen(): ReactElement {
  const { partnerProductUser } = useSettings();
  return (
    <Screen isTab>
      <HeroScrollView header={<HomeHeader />}>
        <NewRecordCard />
        {partnerProductUser && <LogDoseCard />}
        <DraftNotice />
        <LowStockNotice />
        <NextReminderCard />
        <TodaySection />
        <BackupNotice />
      </HeroScrollView>
    </Screen>
  );
}
