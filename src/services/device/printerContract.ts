import type { Report } from '../../utils/reports/model';

/** Where a report can go. Closing a dialog without sending is not a failure. */
export interface Printer {
  /** Opens the system's print dialog. */
  print(report: Report): Promise<void>;
  /** Offers the report as a PDF. */
  share(report: Report): Promise<void>;
}
