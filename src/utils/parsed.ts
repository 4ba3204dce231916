/** What a parser made of typed text: the value, or the reason to show beside the field. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; reason: string };

export const accept = <T>(value: T): Parsed<T> => ({ ok: true, value });
export const refuse = (reason: string): Parsed<never> => ({ ok: false, reason });

/** An error whose message is written for the user. */
export class Refusal extends Error {}

export function valueOf<T>(parsed: Parsed<T>): T {
  if (!parsed.ok) throw new Refusal(parsed.reason);
  return parsed.value;
}
