import type { Clause } from './queryShapes';

interface IndexMode {
  order?: string;
  arrayConfig?: string;
}

export interface IndexFile {
  indexes: {
    collectionGroup: string;
    queryScope: string;
    fields: ({ fieldPath: string } & IndexMode)[];
  }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: ({ queryScope: string } & IndexMode)[];
  }[];
}

type Field = [fieldPath: string | undefined, mode: string];

const EQUALITY = 'EQUALITY';
const FILTER_MODES = {
  '==': EQUALITY,
  in: EQUALITY,
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};

/** A range or `!=` filter orders by its field, after the explicit orders and in the last one's direction. */
function listFields(clauses: Clause[]) {
  const filters = new Map<string | undefined, string>();
  const orders = new Map<string | undefined, string>();
  const rangeFieldPaths: string[] = [];
  for (const clause of clauses) {
    if (clause.type === 'orderBy')
      orders.set(clause.name, clause.isDescending ? 'DESCENDING' : 'ASCENDING');
    if (clause.type !== 'where') continue;
    if (clause.operator in FILTER_MODES) filters.set(clause.name, FILTER_MODES[clause.operator]);
    else rangeFieldPaths.push(clause.name);
  }
  const lastDirection = [...orders.values()].at(-1) ?? 'ASCENDING';
  for (const fieldPath of rangeFieldPaths.sort())
    if (!orders.has(fieldPath)) orders.set(fieldPath, lastDirection);

  // Every index ends with the document name, in the direction of its last field.
  const nameDirection = orders.get('__name__');
  orders.delete('__name__');
  filters.delete('__name__');
  const hasOwnNameOrder =
    nameDirection && nameDirection !== ([...orders.values()].at(-1) ?? 'ASCENDING');
  if (hasOwnNameOrder) orders.set('__name__', nameDirection);
  return { filters: [...filters], orders: [...orders] };
}

function isSameField([fieldPath, mode]: Field, [indexedPath, indexedMode]: Field) {
  return (
    fieldPath === indexedPath &&
    (mode === EQUALITY ? indexedMode !== 'CONTAINS' : mode === indexedMode)
  );
}

/** Describes what Firestore would ask for before it runs the query; null when the file covers it. */
export function findMissingIndex(
  clauses: Clause[],
  { indexes, fieldOverrides }: IndexFile,
): string | null {
  const [source] = clauses;
  const hasSource = source.type === 'collection' || source.type === 'collectionGroup';
  if (!hasSource || clauses.some(({ type }) => type === 'unresolved'))
    return 'a query that queryShapes.ts cannot follow';
  const scope = source.type === 'collection' ? 'COLLECTION' : 'COLLECTION_GROUP';
  const { filters, orders } = listFields(clauses);

  function hasSingleFieldIndex(field: Field) {
    const override = fieldOverrides.find(
      ({ collectionGroup, fieldPath }) =>
        collectionGroup === source.name && `${field[0]}.`.startsWith(`${fieldPath}.`),
    );
    if (!override) return scope === 'COLLECTION';
    return override.indexes.some(
      ({ queryScope, order, arrayConfig }) =>
        queryScope === scope && isSameField(field, [field[0], order ?? arrayConfig]),
    );
  }

  // Firestore merges indexes that end in the query's order, if together they hold every filter.
  const mergeablePrefixes = indexes
    .filter(
      ({ collectionGroup, queryScope }) => collectionGroup === source.name && queryScope === scope,
    )
    .map(({ fields }) =>
      fields.map(({ fieldPath, order, arrayConfig }): Field => [fieldPath, order ?? arrayConfig]),
    )
    .filter((fields) => String(fields.slice(fields.length - orders.length)) === String(orders))
    .map((fields) => fields.slice(0, fields.length - orders.length))
    .filter((prefix) =>
      prefix.every((field) => filters.some((filter) => isSameField(filter, field))),
    );
  const hasCompositeIndexes =
    mergeablePrefixes.length > 0 &&
    filters.every((filter) => mergeablePrefixes.flat().some((field) => isSameField(filter, field)));

  const fields = [...filters, ...orders];
  const needsCompositeIndex = orders.length > 0 && fields.length > 1;
  if (hasCompositeIndexes || (!needsCompositeIndex && fields.every(hasSingleFieldIndex)))
    return null;
  return `${scope} ${source.name}: ${fields.map((field) => field.join(' ')).join(', ')}`;
}
