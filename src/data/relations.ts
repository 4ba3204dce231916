/** The label of the person who keeps the records. Only one member has it, and the others are relative to them. */
export const ME = 'Me';

export type Kin = 'me' | 'partner' | 'parent' | 'child' | 'sibling' | 'grandparent' | 'grandchild';

export interface Relation {
  kin: Kin;
  sex?: 'F' | 'M';
  /** Everyday words that mean the same, in lower case. */
  also?: string[];
}

export const RELATION_MEANINGS: Record<string, Relation> = {
  [ME]: { kin: 'me' },
  Partner: { kin: 'partner', also: ['wife', 'husband', 'spouse'] },
  Mother: { kin: 'parent', sex: 'F', also: ['mum', 'mom'] },
  Father: { kin: 'parent', sex: 'M', also: ['dad'] },
  Daughter: { kin: 'child', sex: 'F' },
  Son: { kin: 'child', sex: 'M' },
  Sister: { kin: 'sibling', sex: 'F' },
  Brother: { kin: 'sibling', sex: 'M' },
  Grandmother: { kin: 'grandparent', sex: 'F', also: ['grandma', 'granny'] },
  Grandfather: { kin: 'grandparent', sex: 'M', also: ['grandpa', 'grandad'] },
  Granddaughter: { kin: 'grandchild', sex: 'F' },
  Grandson: { kin: 'grandchild', sex: 'M' },
};

export const RELATIONS = Object.keys(RELATION_MEANINGS);

/** The family home's order: Me, then from the oldest generation down. */
export const FAMILY_ORDER: Kin[] = ['me', 'grandparent', 'parent', 'partner', 'sibling', 'child', 'grandchild'];
