export const recordForm = {
  draft: {
    newTitle: '書きかけの記録があります',
    editTitle: '編集中の記録があります',
    photoCount: '写真{{photoCount}}枚',
    separator: '　',
    unreadableTitle: '下書きを読み込めません',
  },
  recovery: {
    done: '撮った写真を、書きかけの記録に入れました',
    failedTitle: '撮った写真を取り込めませんでした',
    failed: '端末の空き容量を確かめてから、書きかけの記録を開いて、写真をご確認ください。',
  },
} as const;
