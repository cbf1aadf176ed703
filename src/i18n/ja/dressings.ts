export const dressings = {
  fields: {
    name: '名前',
    size: 'サイズ',
    unit: '数え方',
    stock: '在庫',
    unitsPerBox: '1箱の数',
    lowStockAt: '補充の目安',
  },
} as const;
