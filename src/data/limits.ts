export const FREE_PATIENT_LIMIT = 15;

/** Names, IDs, doses and list entries. */
export const MAX_LINE_CHARS = 200;
/** Findings, plans and notes: about seven pages. */
export const MAX_TEXT_CHARS = 20_000;
/** Diagnoses, risk factors, complications, symptoms and readings in one record. */
export const MAX_LIST_ITEMS = 50;
