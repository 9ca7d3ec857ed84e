import { array, assert, integer, property } from 'fast-check';
import { renderHtml } from './html';
import { type Box, type Flow, paginateFlows } from './paginator';
import { sumHeightsPx } from './text-layout';

const PAGE_HEIGHT_PX = 100;

function buildBox(name: string, heightPx: number): Box {
  return { heightPx, html: renderHtml`${name}` };
}

function buildFlow(heightPxByName: Record<string, number>, overrides: Partial<Flow> = {}): Flow {
  const boxes = Object.entries(heightPxByName).map(([name, heightPx]) => buildBox(name, heightPx));
  return { marginTopPx: 0, boxes, ...overrides };
}

/** Returns the box names of each page, without the spacers. */
function listPageContents(...flows: Flow[]) {
  return paginateFlows(flows, PAGE_HEIGHT_PX).map((page) =>
    page.map((box) => box.html.markup).filter((markup) => !markup.startsWith('<')),
  );
}

describe('paginateFlows', () => {
  it('fills a page exactly before it starts the next', () => {
    expect(listPageContents(buildFlow({ a: 60, b: 40, c: 1 }))).toEqual([['a', 'b'], ['c']]);
  });

  it('repeats the header on each page', () => {
    const flow = buildFlow({ a: 50, b: 50 }, { header: buildBox('header', 10) });

    expect(listPageContents(flow)).toEqual([
      ['header', 'a'],
      ['header', 'b'],
    ]);
  });

  it('closes each page with the footer of its own boxes', () => {
    const flow = buildFlow(
      { a: 30, b: 30, c: 30 },
      { getFooter: (startIndex, endIndex) => buildBox(`${startIndex}-${endIndex}`, 20) },
    );

    expect(listPageContents(flow)).toEqual([
      ['a', 'b', '0-2'],
      ['c', '2-3'],
    ]);
  });

  it('moves a heading to the page of the next flow', () => {
    const heading = buildFlow({ heading: 10 }, { keepsWithNext: true });

    const pages = listPageContents(buildFlow({ a: 80 }), heading, buildFlow({ b: 20 }));

    expect(pages).toEqual([['a'], ['heading', 'b']]);
  });

  it('omits the header of a flow without boxes', () => {
    expect(listPageContents(buildFlow({}, { header: buildBox('header', 10) }))).toEqual([[]]);
  });

  it('never fills a page beyond its height', () => {
    assert(
      property(array(array(integer({ min: 1, max: 80 }))), (heightsByFlow) => {
        const flows = heightsByFlow.map((heightsPx) => ({
          marginTopPx: 8,
          boxes: heightsPx.map((heightPx) => buildBox('row', heightPx)),
          header: buildBox('header', 10),
          getFooter: () => buildBox('footer', 10),
        }));

        const pageHeightsPx = paginateFlows(flows, PAGE_HEIGHT_PX).map(sumHeightsPx);

        expect(Math.max(...pageHeightsPx)).toBeLessThanOrEqual(PAGE_HEIGHT_PX);
      }),
      { seed: 1 },
    );
  });
});
