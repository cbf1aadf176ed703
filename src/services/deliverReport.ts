import type { MailDraft } from '../device/mailComposer';
import { DeliveryError } from '../domain/errors';
import { formatPeriod } from '../domain/sharePeriod';
import { t } from '../i18n';
import type { StoredFile } from '../types/file';
import type { ReportPart } from '../types/report';
import type { DeliveryStatus, ShareRequest } from '../types/share';
import type { DeliveredStep } from '../types/shareStep';
import type { AppDependencies } from './dependencies';
import { moveToExports, shareExportedFile } from './exportFiles';
import { discardFile } from './temporaryFiles';

interface Delivery {
  request: ShareRequest;
  part: ReportPart;
  file: StoredFile;
}

type DeliveryResult = Pick<DeliveredStep, 'status' | 'deletableFile'>;

/** ASCII only, because some mail systems corrupt a Japanese attachment name. */
function formatBaseName({ request, part: { partNumber, partCount } }: Delivery): string {
  const { startDate, endDate } = request.options.period;
  const baseName = `skin-care_${startDate}_${endDate}`;
  return partCount === 1 ? baseName : `${baseName}_part${partNumber}of${partCount}`;
}

function createMailDraft({ request, part: { partNumber, partCount }, file }: Delivery): MailDraft {
  const partSuffix = partCount === 1 ? '' : t('share.mail.partSuffix', { partNumber, partCount });
  const period = formatPeriod(request.options.period) + partSuffix;
  return {
    recipient: request.recipient,
    subject: `${t('report.title')} ${period}`,
    body: t('share.mail.body', { period }),
    attachment: file,
  };
}

async function openShareSheet(
  dependencies: AppDependencies,
  file: StoredFile,
  status: DeliveryStatus,
): Promise<DeliveryResult> {
  try {
    return { status, deletableFile: await shareExportedFile(dependencies, file, 'pdf') };
  } catch (error) {
    throw new DeliveryError(`shareFile rejected for ${file.name}`, { cause: error });
  }
}

/** Returns null if the device has no mail account or the composer rejects. */
async function openMailComposer(
  dependencies: AppDependencies,
  delivery: Delivery,
): Promise<DeliveryResult | null> {
  const { mailComposer } = dependencies;
  try {
    if (!(await mailComposer.isAvailable())) return null;
    const { status, canDeleteFile } = await mailComposer.composeMail(createMailDraft(delivery));
    if (canDeleteFile) await discardFile(dependencies, delivery.file);
    return { status: status === 'unknown' ? 'mailOpened' : status, deletableFile: null };
  } catch {
    return null;
  }
}

async function openChannel(
  dependencies: AppDependencies,
  delivery: Delivery,
): Promise<DeliveryResult> {
  if (delivery.request.channel === 'shareSheet') {
    return openShareSheet(dependencies, delivery.file, 'sheetOpened');
  }
  const mailResult = await openMailComposer(dependencies, delivery);
  return mailResult ?? openShareSheet(dependencies, delivery.file, 'sheetOpenedInsteadOfMail');
}

/** Names a rendered PDF after its period and passes it to the mail composer or the share sheet. */
export async function deliverReport(
  dependencies: AppDependencies,
  delivery: Delivery,
): Promise<DeliveryResult> {
  const file = await moveToExports(dependencies, delivery.file, {
    baseName: formatBaseName(delivery),
    extension: 'pdf',
  });
  return openChannel(dependencies, { ...delivery, file });
}
