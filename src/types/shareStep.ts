import type { StoredFile } from './file';
import type { Report, ReportPart } from './report';
import type { DeliveryStatus, ShareRequest } from './share';
import type { Period } from './time';

/** A report with the files that it is sent as. It is never stored. */
export interface ShareJob {
  request: ShareRequest;
  report: Report;
  parts: ReportPart[];
}

/** Some photos of the report have no file. Nothing has been rendered. */
export interface MissingPhotosStep {
  kind: 'missingPhotos';
  request: ShareRequest;
  photoCount: number;
  /** From the first to the last record that lacks a photo. */
  period: Period;
}

/** `part` is over 10 MB, and nothing has opened. No file is kept while the user decides. */
export interface OversizeStep {
  kind: 'oversize';
  job: ShareJob;
  part: ReportPart;
  bytes: number;
  /** True if `bytes` is the size of a rendered file, and false if it is the estimate. */
  isRendered: boolean;
}

/** `part` was passed to the mail composer or the share sheet. */
export interface DeliveredStep {
  kind: 'delivered';
  job: ShareJob;
  part: ReportPart;
  bytes: number;
  status: DeliveryStatus;
  /** The PDF, if it is to be deleted when the user leaves this step. */
  deletableFile: StoredFile | null;
  missingPhotoCount: number;
}

/** A point at which sharing waits for the user. */
export type ShareStep = MissingPhotosStep | OversizeStep | DeliveredStep;
