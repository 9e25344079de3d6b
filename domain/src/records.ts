/** Values by id. Create one with `createRecords`, so that no id resolves to an inherited property. */
export type Records<Value> = Readonly<Record<string, Value>>;

/** An object without a prototype, since a user can choose an id such as `constructor`. */
export function createRecords<Value>(...sources: Records<Value>[]): Record<string, Value> {
  return Object.assign(Object.create(null), ...sources);
}
