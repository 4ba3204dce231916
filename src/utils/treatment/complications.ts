import { COMPLICATION_SHORTHAND, COMPLICATIONS } from '../../data/terms';
import { fold, tidy } from '../text';

const DENIALS = /^(?:no|none|nil|nill|nothing|without|zero|0|na|nad|uneventful|uncomplicated|routine)$/;
const FILLERS =
  /^(?:complications?|comps?|issues?|problems?|adverse|events?|(?:intra|post|peri)?(?:op|operative(?:ly)?)?|known|noted?|recorded|reported|seen|observed|significant|surgery|procedure|case|of|to|report|date|so|far|yet|at|all)$/;
const BETWEEN_CLAUSES = /[,;]|\.\s|\s[-–]\s|\bbut\b|(?:\b(?:and|with) )?(?=\b(?:no|nil|without) )/i;
const BETWEEN_COMPLICATIONS = /[+&/]|\b(?:and|with|n?or)\b/i;
const REMARK = /(?:[().]|\s(?:at|on|after|during|day)\b).*/;

const isListed = (name: string): boolean => COMPLICATIONS.includes(name);

/** "CMO at 6 weeks" is cystoid macular oedema. */
function listedName(text: string): string {
  const bare = fold(text).replace(REMARK, '').trim();
  return COMPLICATIONS.find(name => fold(name) === bare || COMPLICATION_SHORTHAND[name]?.test(bare)) ?? tidy(text);
}

const namesIn = (clause: string): string[] => clause.split(BETWEEN_COMPLICATIONS).map(listedName);

function saysNone(text: string): boolean {
  const words = fold(text)
    .replace(/\bn ?[/.] ?a\b|\bnot (?:applicable|recorded|known)/, 'na')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
  const rest = words.filter(word => !DENIALS.test(word));
  return !words.length || (rest.length < words.length && rest.every(word => FILLERS.test(word)));
}

/** "No PCR or vitreous loss" denies listed complications. "No red reflex" names a finding. */
function denies(clause: string): boolean {
  const [, denied] = fold(clause).match(/^(?:no|nil|without) (.+)/) ?? [];
  return saysNone(clause) || (!!denied && namesIn(denied).every(isListed));
}

const affirmedIn = (entry: string): string[] =>
  saysNone(entry) ? [] : entry.split(BETWEEN_CLAUSES).filter(clause => !denies(clause));

/** Drops "None", "nil", "N/A", "no PCR" and their kind. */
export const realComplications = (list: readonly string[]): string[] => list.filter(entry => affirmedIn(entry).length);

/** What an entry counts as: "PCR with vitreous loss" is two listed complications. Other words stay whole. */
export function complicationNames(entry: string): string[] {
  const names = affirmedIn(entry).flatMap(namesIn);
  return names.some(isListed) ? names.filter(name => !denies(name)) : [listedName(entry)];
}
