import { DrawingEditorScreen } from '../../screens/drawings/DrawingEditorScreen';
import { DrawingsTab } from '../../screens/drawings/DrawingsTab';
import { ReportScreen } from '../../screens/reports/ReportScreen';
import { FileSweeper } from '../../screens/startup/FileSweeper';
import type { Area } from './area';

export const reports: Area = {
  screens: { Report: ReportScreen, DrawingEditor: DrawingEditorScreen },
  patientTabs: { Drawings: DrawingsTab },
  Wrapper: FileSweeper,
};
