export const backup = {
  notice: {
    title: 'バックアップを作りませんか？',
    first: '記録は、この端末の中だけにあります。故障や紛失に備えられます。',
    repeat: '前回のバックアップから、30日以上たちました。',
    open: 'バックアップへ',
    dismiss: 'あとで',
  },
} as const;
