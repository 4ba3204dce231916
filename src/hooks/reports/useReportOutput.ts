import { useRef, useState } from 'react';
import { printer } from '../../services/device/printer';
import type { Printer } from '../../services/device/printerContract';
import { attempt } from '../../stores/prompts';
import type { Report } from '../../utils/reports/model';

type Output = keyof Printer;

/** Prints or shares, one at a time, and tells the user if that fails. */
export function useReportOutput(): { busy: Output | null; send: (output: Output, report: Report) => Promise<void> } {
  const [busy, setBusy] = useState<Output | null>(null);
  // The second tap of a double tap arrives before the next render.
  const sending = useRef(false);
  return {
    busy,
    async send(output, report) {
      if (sending.current) return;
      sending.current = true;
      setBusy(output);
      await attempt(`Could not ${output} the report`, () => printer[output](report));
      sending.current = false;
      setBusy(null);
    },
  };
}
