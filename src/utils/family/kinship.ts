import { RELATION_MEANINGS, type Kin, type Relation } from '../../data/relations';
import type { Patient } from '../../types/records';
import { fold } from '../text';

type Member = Pick<Patient, 'relation' | 'sex'>;

const TITLES = {
  parent: { F: 'Mother', M: 'Father', either: 'Parent' },
  child: { F: 'Daughter', M: 'Son', either: 'Child' },
  sibling: { F: 'Sister', M: 'Brother', either: 'Sibling' },
  grandparent: { F: 'Grandmother', M: 'Grandfather', either: 'Grandparent' },
  grandchild: { F: 'Granddaughter', M: 'Grandson', either: 'Grandchild' },
  greatGrandparent: { F: 'Great-grandmother', M: 'Great-grandfather', either: 'Great-grandparent' },
  greatGrandchild: { F: 'Great-granddaughter', M: 'Great-grandson', either: 'Great-grandchild' },
  parentsSibling: { F: 'Aunt', M: 'Uncle', either: 'Aunt or uncle' },
  siblingsChild: { F: 'Niece', M: 'Nephew', either: 'Niece or nephew' },
};

/**
 * `BLOOD_TIES[a][b]` is what my `b` is to my `a`. A pair is missing where the labels do not settle it:
 * my partner may be my child's step-parent, and my grandmother may be on either parent's side.
 */
const BLOOD_TIES: Record<Kin, Partial<Record<Kin, keyof typeof TITLES>>> = {
  me: { parent: 'parent', child: 'child', sibling: 'sibling', grandparent: 'grandparent', grandchild: 'grandchild' },
  partner: {},
  parent: { me: 'child', sibling: 'child', child: 'grandchild', grandchild: 'greatGrandchild' },
  child: {
    me: 'parent',
    parent: 'grandparent',
    child: 'sibling',
    sibling: 'parentsSibling',
    grandparent: 'greatGrandparent',
  },
  sibling: { me: 'sibling', parent: 'parent', child: 'siblingsChild', sibling: 'sibling', grandparent: 'grandparent' },
  grandparent: { me: 'grandchild', sibling: 'grandchild', child: 'greatGrandchild' },
  grandchild: { me: 'grandparent', parent: 'greatGrandparent' },
};

function meaningOf(label: string | null): Relation | undefined {
  const word = fold(label ?? '');
  return Object.entries(RELATION_MEANINGS).find(([name, { also }]) => fold(name) === word || also?.includes(word))?.[1];
}

/** What `relative` is to `person` by blood, or null when their labels leave it open. */
export function bloodRelation(person: Pick<Member, 'relation'>, relative: Member): string | null {
  const from = meaningOf(person.relation);
  const to = meaningOf(relative.relation);
  const tie = from && to && BLOOD_TIES[from.kin][to.kin];
  if (!tie) return null;
  const sex = to.sex ?? relative.sex;
  return TITLES[tie][sex === 'F' || sex === 'M' ? sex : 'either'];
}

/** "Glaucoma" reads "glaucoma" after a colon, and "AMD" stays as it is. */
const midSentence = (term: string): string => term.replace(/^\p{Lu}(?=\p{Ll})/u, letter => letter.toLowerCase());

/** Lines such as "Grandmother: glaucoma" that a person's family history does not have yet. They name nobody. */
export function suggestFamilyHistory(
  person: Pick<Patient, 'relation' | 'familyHistory'>,
  relatives: readonly (Member & Pick<Patient, 'diagnoses'>)[],
): string[] {
  const written = person.familyHistory.split(/[\n;]/).map(fold);
  const lines = relatives.flatMap(relative => {
    const title = bloodRelation(person, relative);
    return title ? relative.diagnoses.map(diagnosis => `${title}: ${midSentence(diagnosis)}`) : [];
  });
  return [...new Set(lines)].filter(line => !written.some(entry => entry.startsWith(fold(line))));
}
