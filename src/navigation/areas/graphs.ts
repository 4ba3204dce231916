import { GraphsTab } from '../../screens/graphs/GraphsTab';
import { TargetFormScreen } from '../../screens/graphs/TargetFormScreen';
import type { Area } from './area';

export const graphs: Area = { screens: { TargetForm: TargetFormScreen }, patientTabs: { Graphs: GraphsTab } };
