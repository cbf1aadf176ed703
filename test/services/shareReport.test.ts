import { DeliveryError } from '../../src/domain/errors';
import { getPhotoFile } from '../../src/domain/photoFiles';
import { planParts } from '../../src/domain/reportSize';
import { sharePart } from '../../src/services/shareReport';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addPhoto, addRecord, buildZonedTime } from '../support/recordBuilders';
import {
  addLargeRecords,
  buildShareOptions,
  createBuildControl,
  listCachedFiles,
  loadNonEmptyReport,
  runShare,
} from '../support/shareBuilders';

const BASE_NAME = 'skin-care_2027-01-01_2027-01-10';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

describe('sharing a small report', () => {
  beforeEach(() => addRecord(dependencies, { note: '家族だけのメモ' }));

  test('opens a mail to the recipient, with the period in the subject and the file name', async () => {
    await runShare(dependencies, { recipient: 'dr@example.jp' });

    expect(dependencies.mailComposer.composedMails).toMatchObject([
      {
        recipient: 'dr@example.jp',
        subject: '皮膚ケアの記録 2027年1月1日 〜 2027年1月10日',
        attachment: { name: `${BASE_NAME}.pdf` },
      },
    ]);
  });

  test('puts no typed text in the mail body', async () => {
    await runShare(dependencies);

    expect(dependencies.mailComposer.composedMails[0].body).not.toContain('家族だけのメモ');
  });

  test('refuses a period of 367 days', async () => {
    const period = { startDate: '2026-01-09', endDate: '2027-01-10' };

    await expect(
      runShare(dependencies, { options: buildShareOptions({ period }) }),
    ).rejects.toThrow(RangeError);
  });

  test.each(['sent', 'saved', 'cancelled'] as const)(
    'returns the status %s from iOS',
    async (status) => {
      dependencies.mailComposer.userAction = status;

      expect(await runShare(dependencies)).toMatchObject({ status });
    },
  );

  test('does not claim on Android that the mail was sent', async () => {
    dependencies.mailComposer.platform = 'android';

    expect(await runShare(dependencies)).toMatchObject({ status: 'mailOpened' });
  });

  test('opens the share sheet if there is no mail account', async () => {
    dependencies.mailComposer.hasAccount = false;

    await runShare(dependencies);

    expect(dependencies.shareSheet.sharedFiles).toMatchObject([{ type: 'pdf' }]);
  });

  test('opens the share sheet if the composer rejects', async () => {
    dependencies.mailComposer.error = new Error('No activity found');

    expect(await runShare(dependencies)).toMatchObject({ status: 'sheetOpenedInsteadOfMail' });
  });

  test('deletes the file after mail on iOS', async () => {
    await runShare(dependencies, { channel: 'mail' });

    expect(listCachedFiles(dependencies)).toEqual([]);
  });

  test('keeps the file after the share sheet resolves on iOS, where it may still be open', async () => {
    await runShare(dependencies, { channel: 'shareSheet' });

    expect(listCachedFiles(dependencies)).toEqual([`exports/${BASE_NAME}.pdf`]);
  });

  test('deletes the file if the share sheet rejects', async () => {
    dependencies.shareSheet.error = new Error('Cannot present');

    await expect(runShare(dependencies, { channel: 'shareSheet' })).rejects.toThrow(DeliveryError);

    expect(listCachedFiles(dependencies)).toEqual([]);
  });

  test('keeps both files of the same period on Android', async () => {
    dependencies.mailComposer.platform = 'android';

    await runShare(dependencies);
    await runShare(dependencies);

    expect(listCachedFiles(dependencies)).toEqual([
      `exports/${BASE_NAME}.pdf`,
      `exports/${BASE_NAME}_2.pdf`,
    ]);
  });

  test('keeps the earlier file on Android when a second export fails', async () => {
    dependencies.shareSheet.platform = 'android';
    await runShare(dependencies, { channel: 'shareSheet' });
    dependencies.shareSheet.error = new Error('Cannot present');

    await expect(runShare(dependencies, { channel: 'shareSheet' })).rejects.toThrow(DeliveryError);

    expect(listCachedFiles(dependencies)).toEqual([`exports/${BASE_NAME}.pdf`]);
  });
});

describe('sharing a report with a missing photo file', () => {
  async function addRecordWithMissingPhoto(date: string, isSensitive = false): Promise<void> {
    const photo = await addPhoto(dependencies, { isSensitive });
    await addRecord(dependencies, {
      recordedAt: buildZonedTime(dependencies, date),
      photos: [photo],
    });
    await dependencies.fileStore.deleteFile(getPhotoFile(photo.fileName, 'standard'));
  }

  test('stops with the count and the dates of the affected records', async () => {
    await addRecordWithMissingPhoto('2027-01-03');
    await addRecordWithMissingPhoto('2027-01-05');
    await addRecord(dependencies, { photos: [await addPhoto(dependencies)] });

    expect(await runShare(dependencies)).toMatchObject({
      kind: 'missingPhotos',
      photoCount: 2,
      period: { startDate: '2027-01-03', endDate: '2027-01-05' },
    });
  });

  test('does not stop for a photo that the report excludes', async () => {
    await addRecordWithMissingPhoto('2027-01-03', true);

    expect(await runShare(dependencies)).toMatchObject({ kind: 'delivered' });
  });
});

describe('sharing a large report', () => {
  async function sendSecondPart(): Promise<void> {
    await addLargeRecords(dependencies, 3, 4_000_000);
    const report = await loadNonEmptyReport(dependencies);
    const request = { options: report.options, channel: 'mail', recipient: null } as const;
    const job = { request, report, parts: planParts(report) };
    await sharePart(
      dependencies,
      { job, part: job.parts[1], allowsOversize: false },
      createBuildControl(),
    );
  }

  test('stops before rendering if the estimate is over 10 MB', async () => {
    await addLargeRecords(dependencies, 3, 4_000_000);

    expect(await runShare(dependencies)).toMatchObject({ kind: 'oversize', bytes: 13_250_000 });
    expect(dependencies.pdfRenderer.renderedHtml).toEqual([]);
  });

  test('opens nothing and keeps no file if only the real size is over 10 MB', async () => {
    await addRecord(dependencies);
    dependencies.pdfRenderer.outputByteCount = 10_000_001;

    expect(await runShare(dependencies)).toMatchObject({ kind: 'oversize', isRendered: true });
    expect(dependencies.mailComposer.composedMails).toEqual([]);
    expect(listCachedFiles(dependencies)).toEqual([]);
  });

  test('reads only the photos of the part that is sent', async () => {
    const readBase64 = jest.spyOn(dependencies.fileStore, 'readBase64');

    await sendSecondPart();

    expect(readBase64).toHaveBeenCalledTimes(1);
  });

  test('numbers the subject and the file name of a part', async () => {
    await sendSecondPart();

    expect(dependencies.mailComposer.composedMails).toMatchObject([
      {
        subject: expect.stringContaining('（2/2）'),
        attachment: { name: `${BASE_NAME}_part2of2.pdf` },
      },
    ]);
  });
});
