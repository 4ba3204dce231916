import { getLocales } from 'expo-localization';
import { paperFor, type Paper } from '../../utils/reports/paper';

export const devicePaper = (): Paper => paperFor(getLocales()[0].regionCode);
