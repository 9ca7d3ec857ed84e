import fc from 'fast-check';
import { filterByBox } from './bounding-box';
import { BoxIndex } from './box-index';

const cornerArbitrary = fc.integer({ min: -12, max: 12 }).map((quarters) => quarters / 4);
const sizeArbitrary = fc.integer({ min: 0, max: 10 }).map((quarters) => quarters / 4);
const boxArbitrary = fc
  .tuple(cornerArbitrary, cornerArbitrary, sizeArbitrary, sizeArbitrary)
  .map(([west, south, width, height]) => ({
    west,
    south,
    east: west + width,
    north: south + height,
  }));

it('finds the same items as a scan, each once', () => {
  fc.assert(
    fc.property(fc.array(boxArbitrary), boxArbitrary, (boxes, area) => {
      const items = boxes.map((itemBox, id) => ({ id, box: itemBox }));

      const foundItems = new BoxIndex(items).findItems(area);

      expect(foundItems.sort((first, second) => first.id - second.id)).toEqual(
        filterByBox(items, area),
      );
    }),
    { seed: 1 },
  );
});
