import {
  createDressingFormValues,
  createDressingFormSchema,
  type DressingFormValues,
} from '../../src/domain/dressingForm';
import { parseForm } from '../../src/domain/validation';

function parseValues(overrides: Partial<DressingFormValues>, initialStock = 0) {
  const values = { ...createDressingFormValues(null), name: 'ガーゼ', stock: '10', ...overrides };
  return parseForm(createDressingFormSchema(initialStock), values);
}

it('needs only a name and a stock', () => {
  expect(parseValues({})).toEqual({
    isValid: true,
    output: { name: 'ガーゼ', size: '', unit: 'sheet', stock: 10, unitsPerBox: 10, lowStockAt: 0 },
  });
});

it.each([
  { text: '１２', stock: 12 },
  { text: '1,000', stock: 1000 },
  { text: '9999', stock: 9999 },
])('reads the stock $text as $stock', ({ text, stock }) => {
  expect(parseValues({ stock: text })).toMatchObject({ output: { stock } });
});

it.each(['', '1.5', '-3', '12枚', '10000'])('refuses the stock "%s"', (stock) => {
  expect(parseValues({ stock })).toEqual({
    isValid: false,
    messages: { stock: '在庫は0から9,999までの整数を、数字だけで入力してください。' },
  });
});

it('accepts an unchanged stock above the typed limit', () => {
  expect(parseValues({ stock: '10009' }, 10_009).isValid).toBe(true);
});

it('refuses an empty box', () => {
  expect(parseValues({ unitsPerBox: '0' })).toMatchObject({
    messages: { unitsPerBox: '1箱の数は1から9,999までの整数を、数字だけで入力してください。' },
  });
});

it('refuses a name of spaces', () => {
  expect(parseValues({ name: ' \u3000' })).toMatchObject({
    messages: { name: '名前を入力してください。' },
  });
});

it('counts the length of a name in code points', () => {
  expect(parseValues({ name: '𠮷'.repeat(40) }).isValid).toBe(true);
});

it('refuses a size of 21 characters', () => {
  expect(parseValues({ size: 'あ'.repeat(21) })).toMatchObject({
    messages: { size: 'サイズは20文字までです。いま21文字です。' },
  });
});
