import type { LowVisionGrade, Notation } from '../types/records';

const list = (text: string): string[] => text.split(/\s+/);

export const LOW_VISION_LOGMAR: Record<LowVisionGrade, number> = { CF: 1.9, HM: 2.3, LP: 2.7, NLP: 3 };

/** The lines of Snellen and ETDRS charts, to which other notations are converted for display. */
export const SNELLEN_LINES = {
  metric: list(`6/3 6/3.8 6/4 6/4.5 6/4.8 6/5 6/6 6/7.5 6/9 6/9.5 6/12 6/15 6/18 6/19 6/21 6/24 6/30 6/36 6/38 6/48
    6/60 6/75 6/95 3/60 6/150 2/60 6/240 6/300 1/60`),
  imperial: list(`20/10 20/12.5 20/15 20/16 20/20 20/25 20/30 20/32 20/40 20/50 20/60 20/63 20/70 20/80 20/100 20/120
    20/125 20/160 20/200 20/250 20/320 20/400 20/500 20/600 20/800 20/1000 20/1200`),
};

/** What the visit form's pad offers under each notation. */
export const PAD_ACUITIES: Record<Notation, string[]> = {
  metric: list('6/4 6/5 6/6 6/7.5 6/9 6/12 6/15 6/18 6/24 6/36 6/48 6/60 3/60 1/60'),
  imperial: list('20/10 20/15 20/20 20/25 20/30 20/40 20/50 20/60 20/70 20/80 20/100 20/150 20/200 20/400'),
  logmar: list('-0.2 -0.1 0.0 0.1 0.2 0.3 0.4 0.5 0.6 0.7 0.8 0.9 1.0 1.3'),
  decimal: list('1.5 1.2 1.0 0.9 0.8 0.7 0.6 0.5 0.4 0.3 0.2 0.16 0.1 0.05'),
  letters: list('90 85 80 75 70 65 60 55 50 45 40 35 25 15'),
};

export const PAD_PRESSURES = list('8 9 10 11 12 13 14 15 16 17 18 19 20 21 22 23 24 25 26 27 28 29 30 32');
