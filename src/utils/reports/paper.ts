export interface Paper {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

const A4: Paper = { widthPt: 595, heightPt: 842, marginPt: 36 };
const LETTER: Paper = { widthPt: 612, heightPt: 792, marginPt: 36 };
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export const paperFor = (region: string | null): Paper => (region && LETTER_REGIONS.includes(region) ? LETTER : A4);
