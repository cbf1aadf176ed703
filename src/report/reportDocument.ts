import { formatPeriod } from '../domain/sharePeriod';
import type { Translate } from '../i18n';
import type { Report, ReportImages, ReportPart } from '../types/report';
import { renderDoseList } from './doseList';
import { renderHeader } from './header';
import { html, serializeHtml, trustSource } from './html';
import { renderRecordList } from './recordList';
import { PAGE_MARGIN_STYLES, REPORT_STYLES } from './styles';
import { renderSummary } from './summary';

/** The print WebView runs scripts and loads URLs unless the document forbids it. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

interface ReportDocument {
  report: Report;
  part: ReportPart;
  images: ReportImages;
  usesCssPageMargins: boolean;
}

/** Returns the HTML of one PDF file. Only the first part has the summary and the doses. */
export function renderReportHtml(
  t: Translate,
  { report, part, images, usesCssPageMargins }: ReportDocument,
): string {
  const styles = usesCssPageMargins ? PAGE_MARGIN_STYLES + REPORT_STYLES : REPORT_STYLES;
  const isFirstPart = part.partNumber === 1;
  return serializeHtml(
    html`<!doctype html>
      <html lang="ja">
        <head>
          <meta charset="utf-8" />
          <meta
            http-equiv="Content-Security-Policy"
            content="${trustSource(CONTENT_SECURITY_POLICY)}"
          />
          <title>${t('report.title')} ${formatPeriod(report.options.period)}</title>
          ${trustSource(`<style>${styles}</style>`)}
        </head>
        <body>
          ${renderHeader(t, report, part)} ${isFirstPart && renderSummary(t, report)}
          ${isFirstPart && renderDoseList(t, report.doses)}
          ${renderRecordList(t, part.records, images)}
        </body>
      </html>`,
  );
}
