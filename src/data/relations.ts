/** The label of the person who keeps the records. Only one member has it, and the others are relative to them. */
export const ME = 'Me';

export const RELATIONS = [
  ME,
  'Partner',
  'Mother',
  'Father',
  'Daughter',
  'Son',
  'Sister',
  'Brother',
  'Grandmother',
  'Grandfather',
  'Granddaughter',
  'Grandson',
] as const;

export type Relation = (typeof RELATIONS)[number];
