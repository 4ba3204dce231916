import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import type { Report } from '../../utils/reports/model';
import { reportHtml } from '../reports/reportHtml';
import { shareFile } from './outbox';
import { devicePaper } from './paper';
import type { Printer } from './printerContract';

/** How iOS reports that the user closed the dialog. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

function pagesOf(report: Report): FilePrintOptions {
  const paper = devicePaper();
  const { widthPt: width, heightPt: height, marginPt: margin } = paper;
  // Android takes its margins from the page's CSS, and would enlarge the text by the phone's font size.
  if (Platform.OS === 'android') return { html: reportHtml(report, paper), width, height, textZoom: 100 };
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return { html: reportHtml(report, { ...paper, marginPt: 0 }), width, height, margins };
}

export const printer: Printer = {
  async print(report) {
    try {
      await printAsync(pagesOf(report));
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLED) throw error;
    }
  },
  async share(report) {
    const content = await printToFileAsync(pagesOf(report));
    await shareFile({ name: `${report.title}.pdf`, mimeType: 'application/pdf', UTI: 'com.adobe.pdf', content });
  },
};
