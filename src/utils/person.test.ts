import { allergyText, hasAllergy } from './person';
import { initialsOf } from './text';

test('blank allergies are not recorded, never none', () => {
  expect([allergyText(' '), allergyText('None')]).toEqual(['Not recorded', 'None']);
});

test('only a real allergy is shown as a warning', () => {
  expect(['', 'NKDA', 'None.', 'no known drug allergies'].some(hasAllergy)).toBe(false);
  expect(['Penicillin', 'None except latex', 'Norfloxacin'].every(hasAllergy)).toBe(true);
});

test('initials come from the first and last word, in any script', () => {
  expect(['ada mary example', 'Иванова', '(Élo) 王'].map(initialsOf)).toEqual(['AE', 'И', 'É王']);
});
