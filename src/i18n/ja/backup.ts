export const backup = {
  title: 'バックアップ',
  create: 'バックアップを作る',
  restoreTitle: 'バックアップから復元',
  notice: {
    title: 'バックアップを作りませんか？',
    first: '記録は、この端末の中だけにあります。故障や紛失に備えられます。',
    repeat: '前回のバックアップから、30日以上たちました。',
    open: 'バックアップへ',
    dismiss: 'あとで',
  },
  overview: {
    last: '前回のバックアップ',
    never: 'まだありません',
    intro:
      '記録はこの端末の中だけにあります。すべての記録・写真・設定を1つのファイルにして、端末の外に残しておきましょう。',
    fileSection: '作るファイル',
    estimate: '大きさ（めやす）',
    freeSpace: '端末の空き {{size}}',
    restoreSection: '機種変更のとき',
    restoreHint: '保存したファイルから記録を戻します',
  },
  size: '大きさ',
  spaceShortfall: 'あと{{size}}の空きが必要です。使っていないアプリや動画を整理してください。',
  unencrypted: {
    title: 'ファイルは暗号化されません',
    message:
      'ファイルがあれば、だれでも写真やメモを見られます。ご自身やご家族だけが開ける場所に保存してください。',
  },
  missingPhotos: {
    title: '見つからない写真が{{total}}枚あります',
    backup: '写真のファイルが端末になかったためです。記録とほかの写真は、すべて入っています。',
    restore: 'バックアップにも、この端末にもファイルがありません。記録とほかの写真は復元できます。',
  },
  progress: {
    creatingTitle: 'バックアップを作っています',
    preparing: '準備しています',
    photos: '写真 {{completed}} / {{total}}枚',
    cancelling: '中止しています',
    keepOpen: 'この画面を開いたまま、お待ちください。\n写真が多いと時間がかかります。',
  },
  ready: {
    title: 'ファイルができました',
    message: 'パソコンやクラウドなど、\nこの端末の外に保存すると完了です。',
    share: '保存先を選ぶ',
  },
  shared: {
    title: '保存できましたか？',
    message: '選んだ保存先に、この大きさの\nファイルがあるか確かめてください。',
    saved: '保存できた',
    notSaved: '保存していない',
    savedToast: 'バックアップが完了しました',
    notSavedTitle: 'まだ完了していません',
    notSavedMessage: '「バックアップを作る」から、もう一度保存できます。',
  },
  leave: {
    stay: '続ける',
    creating: {
      title: 'バックアップを中止しますか？',
      message: '作りかけのファイルは削除します。記録はそのまま残ります。',
      confirm: '中止する',
    },
    ready: {
      title: '保存せずにやめますか？',
      message: '作ったファイルは削除します。記録はそのまま残ります。',
      confirm: '保存せずにやめる',
    },
    shared: {
      title: '答えずに戻りますか？',
      message: '「前回のバックアップ」の日付は変わりません。',
      confirm: '答えずに戻る',
    },
    restoring: { title: '復元を中止しますか？', confirm: '中止する' },
  },
  restore: {
    title: '復元',
    startMessage: 'てあて日和で作ったファイルから、\n記録・写真・設定をこの端末に戻します。',
    steps: {
      pick: { title: 'ファイルを選ぶ', message: '保存しておいたバックアップを選びます' },
      review: { title: '中身を確かめる', message: 'この端末のデータと数を見比べます' },
      replace: { title: '置き換える', message: 'ここで決めるまで、データは変わりません' },
    },
    pick: 'ファイルを選ぶ',
    pickAgain: 'ファイルを選び直す',
    checkingTitle: 'ファイルを確かめています',
    replacingTitle: 'データを置き換えています',
    replacing: '記録を書き込んでいます',
    cannotLeave: '終わるまで、このままお待ちください。',
    unchanged: 'この端末のデータは変わっていません。',
    failedTitle: '復元できませんでした',
    failed: 'ファイルの読み書きが途中で止まりました。もう一度お試しください。',
    diskFull: '使っていないアプリや動画を整理してから、もう一度お試しください。',
    doneToast: 'バックアップから復元しました',
  },
  review: {
    createdAt: 'バックアップを作った日時',
    section: '中身を確かめる',
    currentColumn: 'この端末',
    backupColumn: 'バックアップ',
    rowLabel: '{{name}}、この端末は{{current}}、バックアップは{{backup}}',
    counts: {
      records: { name: '記録', unit: '件' },
      photos: { name: '写真', unit: '枚' },
      doses: { name: '投与', unit: '回' },
      dressingTypes: { name: '被覆材', unit: '種類' },
      reminders: { name: '予定', unit: '件' },
    },
    newerTitle: '新しい記録が{{total}}件、この端末にあります',
    newerMessage:
      'バックアップのあとに追加・編集した内容は、復元すると失われます。残すには、先にこの端末のバックアップを作ってください。',
    replacesTitle: 'この端末のデータは置き換わります',
    replacesMessage: 'バックアップにない記録や写真は残りません。',
    start: '復元する',
    confirmTitle: 'データを置き換えますか？',
    confirmMessage:
      'この端末の記録・写真・設定が、すべてバックアップの内容になります。元には戻せません。',
    replace: '置き換える',
  },
  refusals: {
    emptyFile: {
      title: 'ファイルが空です',
      message: '中身を読み込めませんでした。\n端末にダウンロードしてから、\n選び直してください。',
    },
    zipArchive: {
      title: '圧縮されたファイルです',
      message: 'ZIPファイルを展開（解凍）してから、\n中のバックアップを選んでください。',
    },
    notDatabase: {
      title: 'バックアップではありません',
      message:
        '別の種類のファイルのようです。\n名前が「teate-biyori-backup」で\n始まるファイルを探してください。',
    },
    otherApplication: {
      title: 'ほかのアプリのファイルです',
      message: 'てあて日和の「バックアップを作る」で\n作ったファイルを選んでください。',
    },
    newerVersion: {
      title: 'アプリの更新が必要です',
      message:
        'より新しいバージョンで作られた\nバックアップです。\n更新してから選び直してください。',
    },
    truncated: {
      title: 'ファイルが途中で切れています',
      message:
        'コピーやダウンロードが、\n最後まで終わっていないようです。\n保存先から取り直してください。',
    },
    corrupt: {
      title: 'ファイルが壊れています',
      message: '保存先から取り直すか、\n別のバックアップを選んでください。',
    },
    invalidRows: {
      title: '読み込めない記録があります',
      message: '中身が書き換えられているようです。\n別のバックアップを選んでください。',
    },
    invalidFileName: {
      title: '写真の名前が正しくありません',
      message:
        'このアプリでは使わない名前の\n写真が入っています。\n別のバックアップを選んでください。',
    },
    checksumMismatch: {
      title: '壊れている写真があります',
      message:
        '写真の中身が、作ったときと違います。\n保存先から取り直すか、\n別のバックアップを選んでください。',
    },
  },
} as const;
