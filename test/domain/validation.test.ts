import * as v from 'valibot';

import {
  createIntegerSchema,
  createNameSchema,
  createTextSchema,
  OptionalEmailSchema,
  parseForm,
} from '../../src/domain/validation';

const NoteSchema = createTextSchema('メモ', 3);
const NameSchema = createNameSchema('名前', 3);
const StockSchema = createIntegerSchema('在庫', 0, 9999);

function getFirstMessage(
  schema: v.GenericSchema<string, unknown>,
  text: string,
): string | undefined {
  return v.safeParse(schema, text).issues?.[0].message;
}

describe('createTextSchema', () => {
  it('counts code points, not UTF-16 units', () => {
    expect(v.parse(NoteSchema, '𠮷𠮷𠮷')).toBe('𠮷𠮷𠮷');
  });

  it('keeps the text as typed', () => {
    expect(v.parse(NoteSchema, ' Ａ\n')).toBe(' Ａ\n');
  });

  it('names the field, the limit and the length of a text that is too long', () => {
    expect(getFirstMessage(NoteSchema, 'あいうえ')).toBe('メモは3文字までです。いま4文字です。');
  });
});

describe('createNameSchema', () => {
  it('trims before it counts', () => {
    expect(v.parse(NameSchema, ' ガーゼ ')).toBe('ガーゼ');
  });

  it('refuses a name of only full-width spaces', () => {
    expect(getFirstMessage(NameSchema, '\u3000\u3000')).toBe('名前を入力してください。');
  });
});

describe('createIntegerSchema', () => {
  it.each([
    ['0', 0],
    [' 12 ', 12],
    ['１２', 12],
    ['1,000', 1000],
    ['9999', 9999],
  ])('parses "%s" as %i', (text, expected) => {
    expect(v.parse(StockSchema, text)).toBe(expected);
  });

  it.each(['', '1.5', '-3', '12枚', '1,00', '1e3', '10000'])(
    'refuses "%s" and names the allowed values',
    (text) => {
      expect(getFirstMessage(StockSchema, text)).toBe(
        '在庫は0から9,999までの整数を、数字だけで入力してください。',
      );
    },
  );
});

describe('OptionalEmailSchema', () => {
  it('normalises a full-width address', () => {
    expect(v.parse(OptionalEmailSchema, 'ｄｒ＠ｅｘａｍｐｌｅ．ｊｐ')).toBe('dr@example.jp');
  });

  it('gives null for a blank field', () => {
    expect(v.parse(OptionalEmailSchema, '  ')).toBeNull();
  });

  it.each(['doctor', 'doctor@example', 'a@example.jp, b@example.jp'])('refuses "%s"', (text) => {
    expect(getFirstMessage(OptionalEmailSchema, text)).toContain('メールアドレスの形');
  });
});

describe('parseForm', () => {
  const FormSchema = v.object({ name: NameSchema, note: NoteSchema, stock: StockSchema });

  it('returns the parsed values of a valid form', () => {
    expect(parseForm(FormSchema, { name: '包帯', note: '', stock: '５' })).toEqual({
      isValid: true,
      output: { name: '包帯', note: '', stock: 5 },
    });
  });

  it('returns one message for each invalid field', () => {
    expect(parseForm(FormSchema, { name: '', note: '', stock: 'x' })).toEqual({
      isValid: false,
      messages: { name: '名前を入力してください。', stock: expect.stringContaining('在庫は') },
    });
  });
});
