import { createFakeDependencies } from '../fakes';
import { pressControl, renderApp } from '../support';
import { addRecord, buildZonedTime } from '../support/recordBuilders';

test('a period with custom dates is shared by control names alone', async () => {
  const dependencies = await createFakeDependencies();
  for (const date of ['2026-11-10', '2026-11-11', '2026-12-11', '2026-12-12']) {
    const recordedAt = buildZonedTime(dependencies, date);
    await addRecord(dependencies, { recordedAt, note: `メモ${date}` });
  }
  await renderApp({ dependencies });

  await pressControl('記録');
  await pressControl('記録を共有');
  await pressControl('開始日');
  await pressControl('前の月');
  await pressControl('前の日');
  await pressControl('決定');
  await pressControl('終了日');
  await pressControl('前の月');
  await pressControl('次の日');
  await pressControl('決定');
  await pressControl('メールで送る');

  expect(dependencies.mailComposer.composedMails).toMatchObject([
    { attachment: { name: 'skin-care_2026-11-11_2026-12-11.pdf' } },
  ]);
  expect(dependencies.pdfRenderer.renderedHtml[0].match(/メモ[\d-]+/g)).toEqual([
    'メモ2026-11-11',
    'メモ2026-12-11',
  ]);
});
