/** Classes, subjects or people as `{ value, label }` options. */
export const namedOptions = (rows = []) => rows.map(({ id, name }) => ({ value: id, label: name }));
