import { MODE_WORDS, type ModeWords } from '../data/labels';
import { useSettings } from '../stores/settings';
import type { AcuityUnit } from '../types/settings';

export const useAcuityUnit = (): AcuityUnit => useSettings(settings => settings.vaUnit);
export const useIsPersonal = (): boolean => useSettings(settings => settings.mode === 'personal');
export const useModeWords = (): ModeWords => useSettings(settings => MODE_WORDS[settings.mode]);
