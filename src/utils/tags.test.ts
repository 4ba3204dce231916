import { DIAGNOSES } from '../data/terms';
import { listOfTags } from './tags';

test.each([
  [' GLAUCOMA,cataract; myopia, ', ['Myopia', 'Glaucoma', 'Cataract']],
  ['Glaucoma, left eye', ['Myopia', 'Glaucoma, left eye']],
  ['Glaucoma, left eye\ncataract', ['Myopia', 'Glaucoma, left eye', 'Cataract']],
  ['Hyperopia +2,5, dry eye', ['Myopia', 'Hyperopia +2,5', 'Dry eye']],
  ['myopia', ['Myopia']],
  [' ', ['Myopia']],
])('"%s" left in the box gives %j', (typed, list) => {
  expect(listOfTags({ chosen: ['Myopia'], typed }, DIAGNOSES)).toEqual(list);
});
