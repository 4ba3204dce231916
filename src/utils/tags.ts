import { sameText, spelledAsIn } from './text';

/** A list being edited. Words left in the free-text box count as part of it, so that Save never drops them. */
export interface Tags {
  chosen: string[];
  typed: string;
}

export const tagsOf = (chosen: string[]): Tags => ({ chosen, typed: '' });

/** Each listed term starts an entry: "Glaucoma, left eye, cataract" is "Glaucoma, left eye" and "Cataract". */
function entriesOf(typed: string, options: readonly string[]): string[] {
  const entries = [''];
  const spelled = (text: string): string => spelledAsIn(options, text.replace(/^[,;]|[,;\s]+$/g, ''));
  for (const part of typed.split(/(?=[,;\n])/))
    entries.push(options.includes(spelled(part)) ? part : entries.pop() + part);
  return entries.map(spelled).filter(Boolean);
}

export const listOfTags = ({ chosen, typed }: Tags, options: readonly string[]): string[] => [
  ...chosen,
  ...new Set(entriesOf(typed, options).filter(extra => !chosen.some(tag => sameText(tag, extra)))),
];
