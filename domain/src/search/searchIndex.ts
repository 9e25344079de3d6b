import { foldText } from './foldText';
import { foldPassageLabels, isOverlapping } from './passageMatch';
import { hasTerm, type SearchQuery, type SearchTerm } from './searchQuery';
import { parsePassageRef, type Passage } from '../scripture/passage';

interface Searchable {
  passageRef: string | null;
}

export interface IndexEntry<Item> {
  item: Item;
  /** The item's own folded text, then its passage labels. */
  text: string;
  ownTextLength: number;
  passage: Passage | null;
}

/** Returns a function that indexes a list. Each item is folded once, for as long as it exists. */
export function createIndexer<Item extends Searchable>(
  getTexts: (item: Item) => string[],
): (items: Item[]) => IndexEntry<Item>[] {
  const entriesByItem = new WeakMap<Item, IndexEntry<Item>>();

  function createEntry(item: Item): IndexEntry<Item> {
    const { passageRef } = item;
    const ownText = foldText(getTexts(item).join('\n'));
    const entry = {
      item,
      text: passageRef ? `${ownText}\n${foldPassageLabels(passageRef)}` : ownText,
      ownTextLength: ownText.length,
      passage: passageRef ? parsePassageRef(passageRef) : null,
    };
    entriesByItem.set(item, entry);
    return entry;
  }

  return (items) => items.map((item) => entriesByItem.get(item) ?? createEntry(item));
}

function hasOwnTerm(entry: IndexEntry<unknown>, term: SearchTerm): boolean {
  return hasTerm(entry.text.slice(0, entry.ownTextLength), term);
}

/** The matching items, in their original order. */
export function searchIndex<Item>(index: IndexEntry<Item>[], { terms }: SearchQuery): Item[] {
  let entries = index;
  for (const term of terms) {
    const { passage } = term;
    // A reference skips the passage labels: as text, `John 3` would match `1 John 3:1`.
    entries = passage
      ? entries.filter((entry) => isOverlapping(entry.passage, passage) || hasOwnTerm(entry, term))
      : entries.filter((entry) => hasTerm(entry.text, term));
  }
  return entries.map((entry) => entry.item);
}
