import { RELATIONS } from '../../data/relations';
import { bloodRelation, suggestFamilyHistory } from './kinship';

const member = (relation, sex = 'F') => ({ relation, sex });

test.each([
  ['Mother', 'Daughter', 'Grandmother', 'Granddaughter'],
  ['Father', 'Son', 'Grandfather', 'Grandson'],
  ['mum', 'Son', 'Grandmother', 'Grandson'],
  ['Father', 'Me', 'Father', 'Daughter'],
  ['Me', 'Son', 'Mother', 'Son'],
  ['Brother', 'Me', 'Brother', 'Sister'],
  ['Grandfather', 'Me', 'Grandfather', 'Granddaughter'],
  ['Me', 'Grandson', 'Grandmother', 'Grandson'],
  ['Mother', 'Brother', 'Mother', 'Son'],
  ['Sister', 'Brother', 'Sister', 'Brother'],
  ['Daughter', 'Son', 'Sister', 'Brother'],
  ['Sister', 'Son', 'Aunt', 'Nephew'],
  ['Brother', 'Daughter', 'Uncle', 'Niece'],
  ['Grandmother', 'Sister', 'Grandmother', 'Granddaughter'],
  ['Grandmother', 'Son', 'Great-grandmother', 'Great-grandson'],
  ['Father', 'Granddaughter', 'Great-grandfather', 'Great-granddaughter'],
  ['Mother', 'Father', null, null],
  ['Partner', 'Me', null, null],
  ['Partner', 'Daughter', null, null],
  ['Grandmother', 'Mother', null, null],
  ['Daughter', 'Grandson', null, null],
  ['Granddaughter', 'Grandson', null, null],
  ['Mother-in-law', 'Daughter', null, null],
  [null, 'Me', null, null],
])("my %s is my %s's %s, and the reverse is %s", (first, second, firstIs, secondIs) => {
  expect(bloodRelation(member(second), member(first))).toBe(firstIs);
  expect(bloodRelation(member(first), member(second))).toBe(secondIs);
});

test('every pair of labels is settled both ways or neither', () => {
  const tied = (a, b) => !!bloodRelation(member(a), member(b));
  expect(RELATIONS.flatMap(a => RELATIONS.filter(b => tied(a, b) !== tied(b, a)))).toEqual([]);
});

test('my own sex is not guessed', () => {
  expect(bloodRelation(member('Son'), member('Me', 'unknown'))).toBe('Parent');
});

test('suggestions name nobody, and leave out what is written already', () => {
  const relatives = [
    { ...member('Mother'), name: 'Rosa Fictional', diagnoses: ['Glaucoma', 'AMD'] },
    { ...member('Me'), diagnoses: ['Glaucoma'] },
    { ...member('Partner'), diagnoses: ['Keratoconus'] },
  ];
  const suggest = familyHistory => suggestFamilyHistory({ relation: 'Daughter', familyHistory }, relatives);
  expect(suggest('')).toEqual(['Grandmother: glaucoma', 'Grandmother: AMD', 'Mother: glaucoma']);
  expect(suggest('grandmother: Glaucoma at 70')).toEqual(['Grandmother: AMD', 'Mother: glaucoma']);
});
