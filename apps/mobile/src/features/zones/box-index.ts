import { type BoundingBox, filterByBox, listCellKeys } from './bounding-box';

/** A grid of one-degree cells, so that a search tests only the items near its area. */
export class BoxIndex<Item extends { box: BoundingBox }> {
  private readonly itemsByCell = new Map<string, Item[]>();

  constructor(items: readonly Item[]) {
    for (const item of items) {
      for (const cellKey of listCellKeys(item.box)) {
        const cellItems = this.itemsByCell.get(cellKey);
        if (cellItems) cellItems.push(item);
        else this.itemsByCell.set(cellKey, [item]);
      }
    }
  }

  /** Returns each item whose box intersects `area`, once. */
  findItems(area: BoundingBox): Item[] {
    const items = new Set<Item>();
    for (const cellKey of listCellKeys(area)) {
      for (const item of filterByBox(this.itemsByCell.get(cellKey) ?? [], area)) items.add(item);
    }
    return [...items];
  }
}
