/**
 * Merges two edits of the form values `base`. A field that both changed to different values keeps
 * its `local` value and is listed in `conflictingFields`.
 */
export function mergeEdits<Values extends object>(base: Values, local: Values, remote: Values) {
  const values = { ...remote };
  const conflictingFields: (keyof Values & string)[] = [];
  for (const field of Object.keys(base) as (keyof Values & string)[]) {
    if (local[field] === base[field]) continue;
    values[field] = local[field];
    if (remote[field] !== base[field] && remote[field] !== local[field]) {
      conflictingFields.push(field);
    }
  }
  return { values, conflictingFields };
}
