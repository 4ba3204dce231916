/** The Eyefolk mark on a 100-unit square: an eye with a person for its pupil. */
export const MARK = {
  lids: 'M14 50 Q50 6 86 50 Q50 94 14 50 Z',
  lidWidth: 5.5,
  person: 'M50 36.5 a7.5 7.5 0 1 0 0.01 0 Z M35.5 69 a14.5 14.5 0 0 1 29 0 Q50 74 35.5 69 Z',
};
