import { insertDose } from '../../src/database/doses';
import { t } from '../../src/i18n';
import { renderReportHtml } from '../../src/report/reportDocument';
import type { ShareOptions } from '../../src/types/share';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addDressingType, addPhoto, addRecord, buildZonedTime } from '../support/recordBuilders';
import { loadNonEmptyReport } from '../support/shareBuilders';

const MARKUP = '<script>a</script>';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

/** Renders with no image data, so that every photo counts as missing. */
async function renderHtml({
  options = {} as Partial<ShareOptions>,
  partNumber = 1,
  partCount = 1,
  usesCssPageMargins = false,
} = {}): Promise<string> {
  const report = await loadNonEmptyReport(dependencies, options);
  const part = { partNumber, partCount, records: report.records };
  return renderReportHtml(t, { report, part, images: new Map(), usesCssPageMargins });
}

async function renderText(parameters?: Parameters<typeof renderHtml>[0]): Promise<string> {
  const [, body] = (await renderHtml(parameters)).split('<body>');
  return body.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

async function addDoseWithNote(note: string): Promise<void> {
  const givenAt = buildZonedTime(dependencies, '2027-01-03', '09:40');
  await dependencies.database.write((sql) => insertDose(sql, { givenAt, note }));
}

describe('the document', () => {
  test('forbids scripts and every URL but data images', async () => {
    await addRecord(dependencies);

    expect(await renderHtml()).toContain(
      "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
    );
  });

  test.each([true, false])(
    'has a @page rule only if usesCssPageMargins: %s',
    async (usesCssPageMargins) => {
      await addRecord(dependencies);

      expect((await renderHtml({ usesCssPageMargins })).includes('@page')).toBe(usesCssPageMargins);
    },
  );

  test('escapes the text of every field that a user types', async () => {
    const dressingTypeId = await addDressingType(dependencies, { name: MARKUP, size: MARKUP });
    await addRecord(dependencies, { note: MARKUP, dressingUses: [{ dressingTypeId, count: 1 }] });
    await addDoseWithNote(MARKUP);

    expect(await renderHtml()).not.toContain('<script');
  });
});

describe('the first page', () => {
  test('has the period, the creation date and a name line', async () => {
    await addRecord(dependencies);

    expect(await renderText()).toContain(
      '2027年1月1日 〜 2027年1月10日（10日間） 作成日 2027年1月10日 お名前',
    );
  });

  test('prints each summary figure after its label', async () => {
    for (const painLevel of [1, 4, 0] as const) await addRecord(dependencies, { painLevel });
    await addDoseWithNote('');

    expect(await renderText()).toContain(
      '記録 3 件 記録のある日 1 日 痛みの平均 1.7 / 5 最大の痛み 4 / 5 投与 1 回',
    );
  });

  test('names the filtered site', async () => {
    await addRecord(dependencies, { bodySites: ['left_knee'] });

    expect(await renderText({ options: { bodySite: 'left_knee' } })).toContain('左膝の記録のみ');
  });

  test('says how many sensitive photos were left out', async () => {
    await addRecord(dependencies, {
      photos: [await addPhoto(dependencies, { isSensitive: true })],
    });

    expect(await renderText()).toContain('デリケートな部位の写真1枚は含めていません。');
  });

  test('shows no stock for an archived dressing type', async () => {
    const dressingTypeId = await addDressingType(dependencies, { isArchived: true });
    await addRecord(dependencies, { dressingUses: [{ dressingTypeId, count: 3 }] });

    expect(await renderText()).toContain('ガーゼ 3枚 0.3枚 使用終了');
  });

  test('is not repeated in a later part', async () => {
    await addRecord(dependencies);

    const text = await renderText({ partNumber: 2, partCount: 3 });

    expect(text).toContain('全3通の2通目');
    expect(text).not.toContain('痛みの平均');
  });
});

describe('the details', () => {
  test('list a dose with its time and note', async () => {
    await addRecord(dependencies);
    await addDoseWithNote('左ひざに塗布');

    expect(await renderText()).toContain('2027年1月3日（日）9:40 左ひざに塗布');
  });

  test('list records in date order', async () => {
    await addRecord(dependencies, { note: '二番目' });
    await addRecord(dependencies, {
      note: '一番目',
      recordedAt: buildZonedTime(dependencies, '2027-01-02'),
    });

    expect(await renderText()).toMatch(/一番目.*二番目/);
  });

  test('print an itch level of 0', async () => {
    await addRecord(dependencies, { itchLevel: 0 });

    expect(await renderText()).toContain('かゆみ0 痛み2');
  });

  test('shorten a run of empty lines that would fill a page', async () => {
    await addRecord(dependencies, { note: `前${'\n'.repeat(900)}後` });

    expect(await renderHtml()).toContain('前\n\n後');
  });

  test('caption a photo from another day with its own date', async () => {
    const exifTakenAt = buildZonedTime(dependencies, '2026-12-30');
    await addRecord(dependencies, { photos: [await addPhoto(dependencies, { exifTakenAt })] });

    expect(await renderText()).toContain('写真1 左手 2026年12月30日撮影');
  });
});
