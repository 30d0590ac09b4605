import { buildSearchText, createSearchPredicate } from './search';

export type SearchFieldsGetter<Item> = (item: Item) => (string | undefined)[];

/** Searches a list. Each item's search text is built once, when first needed. */
export class SearchIndex<Item> {
  private readonly items: readonly Item[];
  private readonly getFields: SearchFieldsGetter<Item>;
  /** The search texts of the first `texts.length` items. */
  private readonly texts: string[] = [];

  constructor(items: readonly Item[], getFields: SearchFieldsGetter<Item>) {
    this.items = items;
    this.getFields = getFields;
  }

  get unindexedCount(): number {
    return this.items.length - this.texts.length;
  }

  /** Builds the next `count` search texts ahead of a search. */
  indexItems(count: number): void {
    const start = this.texts.length;
    for (const item of this.items.slice(start, start + count)) {
      this.texts.push(this.buildText(item));
    }
  }

  /** Returns the first `maxCount` matches, in list order. */
  findMatches(query: string, maxCount: number): Item[] {
    if (query.trim() === '') {
      return this.items.slice(0, maxCount);
    }
    const { items, texts } = this;
    const isMatch = createSearchPredicate(query);
    const matches: Item[] = [];
    for (
      let index = 0;
      index < items.length && matches.length < maxCount;
      index += 1
    ) {
      const item = items[index]!;
      if (isMatch((texts[index] ??= this.buildText(item)))) {
        matches.push(item);
      }
    }
    return matches;
  }

  private buildText(item: Item): string {
    return buildSearchText(this.getFields(item));
  }
}
