import type { BuildControl } from '../../src/services/buildReportPdf';
import type { AppDependencies } from '../../src/services/dependencies';
import { loadReport } from '../../src/services/loadReport';
import { shareReport } from '../../src/services/shareReport';
import type { Report } from '../../src/types/report';
import type { ShareOptions, ShareRequest } from '../../src/types/share';
import type { ShareStep } from '../../src/types/shareStep';
import type { FakeDependencies } from '../fakes';
import { addPhoto, addRecord } from './recordBuilders';

/** Defaults to the 10 days up to the fake clock's today, with Standard photos. */
export function buildShareOptions(overrides: Partial<ShareOptions> = {}): ShareOptions {
  return {
    period: { startDate: '2027-01-01', endDate: '2027-01-10' },
    bodySite: null,
    includesPhotos: true,
    includesSensitivePhotos: false,
    compression: 'standard',
    ...overrides,
  };
}

export function createBuildControl(overrides: Partial<BuildControl> = {}): BuildControl {
  return { signal: new AbortController().signal, onProgress: () => undefined, ...overrides };
}

/** Defaults to a mail with no recipient. */
export function runShare(
  dependencies: AppDependencies,
  overrides: Partial<ShareRequest> = {},
  control = createBuildControl(),
): Promise<ShareStep | null> {
  const request: ShareRequest = {
    options: buildShareOptions(),
    channel: 'mail',
    recipient: null,
    ...overrides,
  };
  return shareReport(dependencies, request, control);
}

export async function loadNonEmptyReport(
  dependencies: AppDependencies,
  overrides: Partial<ShareOptions> = {},
): Promise<Report> {
  const report = await loadReport(dependencies, buildShareOptions(overrides));
  if (!report) throw new Error('The period has no record');
  return report;
}

/** Adds records whose one photo counts as `standardBytes`, or a quarter with Strong. The files are tiny. */
export async function addLargeRecords(
  dependencies: AppDependencies,
  recordCount: number,
  standardBytes: number,
): Promise<void> {
  const bytes = { full: standardBytes * 4, standard: standardBytes, strong: standardBytes / 4 };
  for (let index = 0; index < recordCount; index += 1) {
    const photo = { ...(await addPhoto(dependencies)), bytes };
    await addRecord(dependencies, { note: `記録${index + 1}番`, photos: [photo] });
  }
}

/** Returns the files in `exports` and `temporary`, as `directory/name`. */
export function listCachedFiles({ fileStore }: FakeDependencies): string[] {
  return [...fileStore.files.keys()].filter((key) => !key.startsWith('photos/'));
}

export function listAttachmentNames({ mailComposer }: FakeDependencies): string[] {
  return mailComposer.composedMails.map((mail) => mail.attachment.name);
}
