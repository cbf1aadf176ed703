import { readRecordPage } from '../../src/database/recordSummaries';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addRecord } from '../support/recordBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

async function searchIds(searchText: string): Promise<number[]> {
  const filter = { bodySite: null, painLevel: null, searchText };
  const { records } = await dependencies.database.read((sql) => readRecordPage(sql, filter, null));
  return records.map((record) => record.id);
}

describe('note search', () => {
  it.each([
    { searchText: '水疱', note: '小さな水疱が2つ' },
    { searchText: '３ＣＭ', note: '直径3cm' },
    { searchText: '3cm', note: '直径３ｃｍ' },
    { searchText: 'がーぜ', note: 'ガーゼを交換' },
    { searchText: 'ガーゼ', note: 'ｶﾞｰｾﾞを交換' },
    { searchText: '%', note: '50%ふさがった' },
    { searchText: '_', note: 'a_b' },
    { searchText: "'", note: "it's" },
    { searchText: ' 水疱\u3000ひざ ', note: 'ひざに水疱' },
  ])('finds only "$note" with "$searchText"', async ({ searchText, note }) => {
    await addRecord(dependencies, { note: 'ひざは変わりなし' });
    const id = await addRecord(dependencies, { note });

    expect(await searchIds(searchText)).toEqual([id]);
  });

  it('ignores a query of spaces', async () => {
    const id = await addRecord(dependencies, { note: '' });

    expect(await searchIds(' \u3000')).toEqual([id]);
  });
});
