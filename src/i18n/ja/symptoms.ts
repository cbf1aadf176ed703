export const symptoms = {
  pain: '痛み{{level}}',
  itch: 'かゆみ{{level}}',
  levels: {
    '0': 'なし',
    '1': 'わずか',
    '2': '軽い',
    '3': '中くらい',
    '4': '強い',
    '5': '最も強い',
  },
  // The PDF prints these same words, because a clinical term would read as a diagnosis.
  skinConditions: {
    blister: '水ぶくれ',
    erosion: 'ただれ',
    deep_wound: '深い傷',
    crust: 'かさぶた',
    epithelialized: 'ふさがった',
    erythema: '赤み',
    swelling: 'はれ',
    pus: 'うみ',
    exudate: 'じくじく',
    bleeding: '出血',
    odor: 'におい',
  },
} as const;
