// Suggestions only: every list also takes free text.

export const DIAGNOSES = [
  'Glaucoma',
  'Diabetic retinopathy',
  'Age-related macular degeneration',
  'Cataract',
  'Ocular hypertension',
  'Diabetic macular oedema',
  'Retinal vein occlusion',
  'Retinal detachment',
  'Uveitis',
  'Keratoconus',
  'Dry eye',
  'Myopia',
  'Amblyopia',
  'Strabismus',
];

/** What Search also finds them by, in lower case. */
export const DIAGNOSIS_SHORTHAND: Record<string, string[]> = {
  'Age-related macular degeneration': ['amd', 'armd'],
  'Ocular hypertension': ['oht'],
  'Diabetic macular oedema': ['dmo', 'dme', 'diabetic macular edema'],
  'Retinal vein occlusion': ['rvo'],
  Amblyopia: ['lazy eye'],
  Strabismus: ['squint'],
};

export const RISK_FACTORS = [
  'Diabetes',
  'High blood pressure',
  'Smoking',
  'High myopia',
  'Steroid use',
  'Thin cornea',
  'Pseudoexfoliation',
  'Eye trauma',
  'Alpha blocker',
  'Anticoagulant',
  'Migraine',
  'Sleep apnoea',
];

export const SYMPTOMS = [
  'Blurred vision',
  'Glare',
  'Wavy lines',
  'Floaters',
  'Flashes',
  'Shadow or curtain',
  'Double vision',
  'Haloes',
  'Pain',
  'Redness',
  'Light sensitivity',
  'Dryness',
  'Watering',
  'Itching',
];

export const FREQUENCIES = ['At night', 'Once a day', 'Twice a day', '3 times a day', '4 times a day', 'As needed'];

export const INJECTION = 'Intravitreal injection';

export const PROCEDURE_TYPES = [
  'Phacoemulsification with IOL',
  INJECTION,
  'YAG capsulotomy',
  'SLT',
  'Trabeculectomy',
  'Vitrectomy',
  'Small-incision cataract surgery',
  'Extracapsular cataract surgery',
  'Secondary IOL',
  'Aqueous shunt',
  'MIGS',
  'Laser iridotomy',
  'Cyclodiode',
  'Panretinal laser',
  'Focal laser',
  'Retinopexy',
  'Scleral buckle',
  'Keratoplasty',
  'DMEK',
  'Cross-linking',
  'Pterygium excision',
  'LASIK',
  'Strabismus surgery',
  'Ptosis surgery',
];

export const ANAESTHESIA = [
  'Topical',
  'Topical with intracameral',
  'Subconjunctival',
  "Sub-Tenon's",
  'Peribulbar',
  'Retrobulbar',
  'General',
];

export const COMPLICATIONS = [
  'Posterior capsule rupture',
  'Vitreous loss',
  'Zonular dialysis',
  'Anterior capsule tear',
  'Dropped nucleus',
  'Iris trauma',
  'Hyphaema',
  'Choroidal haemorrhage',
  'Corneal oedema',
  'Cystoid macular oedema',
  'Endophthalmitis',
  'Uveitis',
  'Raised IOP',
  'Hypotony',
  'Wound leak',
  'Retained lens matter',
  'Retinal detachment',
];

/** How surgeons also write them, in lower case. */
export const COMPLICATION_SHORTHAND: Record<string, RegExp> = {
  'Posterior capsule rupture': /^(pcr|(pc|posterior capsul(e|ar)) (rupture|tear|rent))$/,
  'Anterior capsule tear': /^anterior capsular tear$/,
  'Zonular dialysis': /^zonul(e|ar) (dialysis|dehiscence)$/,
  'Cystoid macular oedema': /^(cmo|cme|cystoid macular edema)$/,
  'Corneal oedema': /^corneal edema$/,
  'Choroidal haemorrhage': /^(supra)?choroidal ha?emorrhage$/,
  Hyphaema: /^hyphema$/,
};
