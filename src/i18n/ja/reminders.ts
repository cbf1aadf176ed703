export const reminders = {
  title: '予定と通知',
  add: '予定を追加',
  notificationBody: '{{date}}{{time}}の予定です。',
  next: {
    title: '次の予定',
    prompt: '受診や交換の予定を追加できます',
    unscheduled: 'この予定の通知は届きません',
  },
  kinds: { clinic: '受診', dressing: '被覆材の交換', other: 'その他' },
  leadTimes: { 0: 'ちょうどの時刻', 60: '1時間前', 1440: '1日前', 2880: '2日前' },
  repeatIntervals: { none: 'くり返さない', daily: '毎日', weekly: '毎週' },
} as const;
