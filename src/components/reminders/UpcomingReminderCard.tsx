import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { REMINDER_KIND_ICONS } from '../../constants/reminders';
import { formatDueTime } from '../../domain/reminderLabels';
import { useToday } from '../../state/time';
import type { UpcomingReminder } from '../../types/reminder';
import { AppText } from '../ui/AppText';
import { useCardStyle } from '../ui/Card';
import { Control } from '../ui/Control';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Tag } from '../ui/Tag';
import { WrapRow } from '../ui/WrapRow';

const STATE_STYLES = {
  scheduled: { icon: 'notifications-outline', color: 'textSecondary' },
  fired: { icon: 'checkmark-circle-outline', color: 'textSecondary' },
  unscheduled: { icon: 'notifications-off-outline', color: 'warning' },
} as const;

interface UpcomingReminderCardProps {
  item: UpcomingReminder;
  /** The reminder's title, made unique on the screen. */
  label: string;
}

/** A reminder's next occurrence and the state of its notification. It opens the form. */
export function UpcomingReminderCard({ item, label }: UpcomingReminderCardProps): ReactElement {
  const { t } = useTranslation();
  const cardStyle = useCardStyle();
  const { reminder, dueAt, state, leadMinutes } = item;
  const { icon, color } = STATE_STYLES[state];
  const dueTime = formatDueTime(dueAt, useToday());
  const repeat = t(`reminders.repeatIntervals.${reminder.repeatInterval}`);
  const status = t(`reminders.states.${state}`, {
    leadTime: t(`reminders.leadTimes.minutes${leadMinutes}`),
  });

  return (
    <Control
      label={label}
      hint={[t(`reminders.kinds.${reminder.kind}`), dueTime, repeat, status].join(' ')}
      titleProps={{ variant: 'bodyStrong' }}
      style={[cardStyle, styles.card]}
      onPress={() => router.navigate(`/reminder-form?id=${reminder.id}`)}
    >
      {(title) => (
        <>
          <IconTile name={REMINDER_KIND_ICONS[reminder.kind]} size={52} />
          <View style={styles.text}>
            {title}
            <WrapRow style={styles.dueLine}>
              <AppText variant="control">{dueTime}</AppText>
              {reminder.repeatInterval !== 'none' && <Tag text={repeat} />}
            </WrapRow>
            <View style={styles.status}>
              <Icon name={icon} size={14} color={color} />
              <AppText
                variant={state === 'unscheduled' ? 'captionStrong' : 'caption'}
                color={color}
              >
                {status}
              </AppText>
            </View>
          </View>
          <Icon name="chevron-forward" size={18} />
        </>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  text: { flex: 1, gap: 2 },
  dueLine: { rowGap: 0 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
