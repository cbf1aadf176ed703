export const home = {
  greeting: '今日もおつかれさまです',
  todayRecords: '今日の記録',
  highestPain: '最大の痛み',
  todayDoses: '今日の投与',
  todaySites: '今日の部位',
  siteUnit: 'か所',
  noValue: '–',
  noValueSpoken: 'まだありません',
  previousSites: '前回の部位：{{sites}}',
  firstRecord: '部位と痛みを選ぶだけで残せます',
  emptyTitle: '今日の記録はまだありません',
  emptyMessage: '手当てが落ち着いてからで大丈夫です。',
} as const;
