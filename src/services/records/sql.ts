import sql, { join, raw, type Sql } from 'sql-template-tag';

// A value in an `sql` template is always a parameter. `raw` is only for names from our own code.
export { empty, join, raw, default as sql, type Sql } from 'sql-template-tag';

/** The right side of an IN. It is one parameter, however long the list. */
export const listed = (values: readonly string[]): Sql => sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;

export const allOf = (tests: Sql[]): Sql => (tests.length ? join(tests, ' AND ', '(', ')') : raw('true'));
