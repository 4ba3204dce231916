/** What the terms mean. Facts only: what a value means for a person is for their doctor to say. */
export const EXPLANATIONS: Record<string, string> = {
  'Acuity, such as 6/12':
    'The smallest chart line read. 6/12 means reading at 6 metres the line sized for 12 metres. In feet it is 20/40. A smaller second number is sharper sight.',
  logMAR:
    'The same measure on an even scale. 0.00 is 6/6 and 1.00 is 6/60. Each 0.10 counts as one line, and lower is sharper.',
  'Corrected, unaided, pinhole':
    'With glasses or lenses, without them, or through a small hole. Only readings taken the same way are compared.',
  'CF, HM, LP, NLP':
    'Used when no chart line can be read: counting fingers, hand movements, light perception and no light perception.',
  IOP: 'The pressure inside the eye, in millimetres of mercury (mmHg). GAT, iCare and NCT are instruments that measure it. Values above 30 are shown in amber.',
};
