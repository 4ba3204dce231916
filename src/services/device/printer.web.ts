import type { Report } from '../../utils/reports/model';
import { reportHtml } from '../reports/reportHtml';
import { devicePaper } from './paper';
import type { Printer } from './printerContract';

const FRAME_ID = 'printed-report';

/** expo-print would print the app's own page here, so the report gets an unseen frame for as long as it takes. */
async function print(report: Report): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = reportHtml(report, devicePaper());
  await new Promise(loaded => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}

/** A browser makes its PDFs in the print dialog. */
export const printer: Printer = { print, share: print };
