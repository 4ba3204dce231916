import type { Route } from '../types/records';

// Names only: no doses, and no RxNorm codes, since none has been verified.

export interface Drug {
  generic: string;
  brands: string[];
  /** Null for a drug that is given both ways. */
  route: Route | null;
}

const given = (route: Route | null, brandsOf: Record<string, string[]>): Drug[] =>
  Object.entries(brandsOf).map(([generic, brands]) => ({ generic, brands, route }));

export const INTRAVITREAL_DRUGS = given('ocular', {
  Aflibercept: ['Eylea'],
  Ranibizumab: ['Lucentis'],
  Faricimab: ['Vabysmo'],
  Bevacizumab: ['Avastin'],
  Brolucizumab: ['Beovu'],
  Pegcetacoplan: ['Syfovre'],
  'Dexamethasone implant': ['Ozurdex'],
});

export const DRUGS: Drug[] = [
  ...given('ocular', {
    Latanoprost: ['Xalatan'],
    Bimatoprost: ['Lumigan'],
    Travoprost: ['Travatan'],
    Tafluprost: ['Saflutan', 'Zioptan'],
    'Latanoprostene bunod': ['Vyzulta'],
    Timolol: ['Timoptol', 'Timoptic'],
    Betaxolol: ['Betoptic'],
    Levobunolol: ['Betagan'],
    Carteolol: [],
    Brimonidine: ['Alphagan'],
    Apraclonidine: ['Iopidine'],
    Dorzolamide: ['Trusopt'],
    Brinzolamide: ['Azopt'],
    Netarsudil: ['Rhopressa'],
    Pilocarpine: [],
    'Latanoprost + timolol': ['Xalacom'],
    'Bimatoprost + timolol': ['Ganfort'],
    'Travoprost + timolol': ['DuoTrav'],
    'Dorzolamide + timolol': ['Cosopt'],
    'Brinzolamide + timolol': ['Azarga'],
    'Brimonidine + timolol': ['Combigan'],
    Fluorometholone: ['FML'],
    Loteprednol: ['Lotemax'],
    Ketorolac: ['Acular'],
    Chloramphenicol: [],
    'Fusidic acid': [],
    Gentamicin: [],
    Ganciclovir: [],
    Tropicamide: [],
    Cyclopentolate: [],
    Atropine: [],
    Phenylephrine: [],
    Olopatadine: [],
    'Sodium cromoglicate': [],
    Hypromellose: [],
    Carmellose: [],
    Carbomer: [],
    'Sodium hyaluronate': [],
  }),
  ...given(null, {
    Dexamethasone: ['Maxidex'],
    Prednisolone: ['Pred Forte'],
    Diclofenac: [],
    Moxifloxacin: [],
    Levofloxacin: [],
    Azithromycin: [],
    Erythromycin: [],
    Aciclovir: [],
    Ciclosporin: [],
  }),
  ...given('oral', {
    Acetazolamide: ['Diamox'],
    AREDS2: [],
    Doxycycline: [],
    Metformin: [],
    Tamsulosin: [],
    Hydroxychloroquine: [],
    Warfarin: [],
  }),
  ...INTRAVITREAL_DRUGS,
];
