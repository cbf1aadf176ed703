import { DiskFullError, TaskCancelledError, TaskTimeoutError } from '../../src/domain/errors';
import { getPhotoFile } from '../../src/domain/photoFiles';
import {
  BUILD_TIMEOUT_MS,
  buildReportPdf,
  type ReportPdf,
} from '../../src/services/buildReportPdf';
import type { ShareProgress } from '../../src/types/share';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addPhoto, addRecord } from '../support/recordBuilders';
import { createBuildControl, listCachedFiles, loadNonEmptyReport } from '../support/shareBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
  const photos = [
    await addPhoto(dependencies, { fileName: 'first' }),
    await addPhoto(dependencies),
  ];
  await addRecord(dependencies, { photos });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function buildPdf(control = createBuildControl()): Promise<ReportPdf> {
  const report = await loadNonEmptyReport(dependencies);
  const part = { partNumber: 1, partCount: 1, records: report.records };
  return buildReportPdf(dependencies, { report, part }, control);
}

/** Starts a build whose render hangs until `finishRender` is called. */
async function startHangingBuild() {
  const resumeRendering = dependencies.pdfRenderer.pauseRendering();
  const controller = new AbortController();
  const outcome = buildPdf(createBuildControl({ signal: controller.signal })).catch(
    (error: unknown) => error,
  );
  await jest.advanceTimersByTimeAsync(1);

  async function finishRender(): Promise<void> {
    resumeRendering();
    await jest.advanceTimersByTimeAsync(1);
  }
  return { outcome, cancelBuild: () => controller.abort(), finishRender };
}

test('reports each photo and then the render', async () => {
  const updates: ShareProgress[] = [];

  await buildPdf(createBuildControl({ onProgress: (progress) => updates.push(progress) }));

  expect(updates).toEqual([
    { stage: 'photos', readCount: 0, photoCount: 2 },
    { stage: 'photos', readCount: 1, photoCount: 2 },
    { stage: 'rendering' },
  ]);
});

test('keeps the screen on until the render ends', async () => {
  const { finishRender } = await startHangingBuild();
  const countWhileRendering = dependencies.keepAwake.activeTaskCount;

  await finishRender();

  expect([countWhileRendering, dependencies.keepAwake.activeTaskCount]).toEqual([1, 0]);
});

test('prints a placeholder for a missing photo file and counts it', async () => {
  await dependencies.fileStore.deleteFile(getPhotoFile('first', 'standard'));

  const { missingPhotoCount } = await buildPdf();

  expect(missingPhotoCount).toBe(1);
  expect(dependencies.pdfRenderer.renderedHtml[0]).toContain('写真のファイルが見つかりません');
});

test('refuses a full disk before rendering', async () => {
  dependencies.fileStore.availableBytes = 1_000_000;

  await expect(buildPdf()).rejects.toThrow(DiskFullError);

  expect(dependencies.pdfRenderer.renderedHtml).toEqual([]);
});

test('deletes the partial output of a failed render', async () => {
  dependencies.pdfRenderer.renderPdf = async (_html, { destination }) => {
    await dependencies.fileStore.writeBytes(destination, new Uint8Array(1));
    throw new Error('Render failed');
  };

  await expect(buildPdf()).rejects.toThrow('Render failed');

  expect(listCachedFiles(dependencies)).toEqual([]);
});

test('does not render after a cancel while photos are read', async () => {
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(buildPdf(control)).rejects.toThrow(TaskCancelledError);
  await jest.advanceTimersByTimeAsync(1);

  expect(dependencies.pdfRenderer.renderedHtml).toEqual([]);
});

test('leaves no file when a render finishes after a cancel', async () => {
  const { outcome, cancelBuild, finishRender } = await startHangingBuild();

  cancelBuild();
  const error = await outcome;
  await finishRender();

  expect(error).toBeInstanceOf(TaskCancelledError);
  expect(listCachedFiles(dependencies)).toEqual([]);
});

test('leaves no file when a render finishes after the timeout', async () => {
  const { outcome, finishRender } = await startHangingBuild();

  await jest.advanceTimersByTimeAsync(BUILD_TIMEOUT_MS);
  const error = await outcome;
  await finishRender();

  expect(error).toBeInstanceOf(TaskTimeoutError);
  expect(listCachedFiles(dependencies)).toEqual([]);
});

test('reads no photo for a new build while a cancelled render still runs', async () => {
  const { cancelBuild, finishRender } = await startHangingBuild();
  cancelBuild();
  const readBase64 = jest.spyOn(dependencies.fileStore, 'readBase64');

  const secondBuild = buildPdf();
  await jest.advanceTimersByTimeAsync(1);
  const earlyReadCount = readBase64.mock.calls.length;
  await finishRender();
  await secondBuild;

  expect([earlyReadCount, readBase64.mock.calls.length]).toEqual([0, 2]);
});
