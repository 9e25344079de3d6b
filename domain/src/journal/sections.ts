/** One row of a list with section headings. `key` is unique within the list. */
export type SectionRow<Item> =
  | { type: 'heading'; key: string; section: string }
  | { type: 'item'; key: string; item: Item; isFirstInSection: boolean };

/** Puts a heading before each run of items with one section. `items` must be sorted by section. */
export function createSectionRows<Item extends { id: string }>(
  items: Item[],
  getSection: (item: Item) => string,
): SectionRow<Item>[] {
  const rows: SectionRow<Item>[] = [];
  let previousSection: string | undefined;
  for (const item of items) {
    const section = getSection(item);
    const isFirstInSection = section !== previousSection;
    if (isFirstInSection) rows.push({ type: 'heading', key: `heading/${section}`, section });
    rows.push({ type: 'item', key: item.id, item, isFirstInSection });
    previousSection = section;
  }
  return rows;
}
