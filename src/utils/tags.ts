import { sameText, spelledAsIn } from './text';

/** A list being edited. Words left in the free-text box count as part of it, so that Save never drops them. */
export interface Tags {
  chosen: string[];
  typed: string;
}

export const tagsOf = (chosen: string[]): Tags => ({ chosen, typed: '' });

export function listOfTags({ chosen, typed }: Tags, options: readonly string[]): string[] {
  const extra = spelledAsIn(options, typed);
  return extra && !chosen.some(tag => sameText(tag, extra)) ? [...chosen, extra] : chosen;
}
