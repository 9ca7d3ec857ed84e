import { type Html, renderHtml } from './html';

/** Markup of a fixed height. A page never breaks inside a box. */
export interface Box {
  heightPx: number;
  html: Html;
}

/** A sequence of boxes that may continue over several pages. */
export interface Flow {
  /** Omitted at the top of a page. */
  marginTopPx: number;
  boxes: readonly Box[];
  /** Precedes the boxes on each page. */
  header?: Box;
  /** Follows `boxes.slice(startIndex, endIndex)` on each page. Its height must be constant. */
  getFooter?: (startIndex: number, endIndex: number) => Box;
  /** Moves to the next page unless the start of the next flow fits too. */
  keepsWithNext?: boolean;
}

export function createSpacer(heightPx: number): Box {
  return { heightPx, html: renderHtml`<div style="height:${heightPx}px"></div>` };
}

function measureRepeatedHeightPx({ header, getFooter, boxes }: Flow): number {
  return (header?.heightPx ?? 0) + (getFooter?.(0, boxes.length).heightPx ?? 0);
}

/** Returns the height that `flows[flowIndex]` needs in order to start on the current page. */
function measureStartHeightPx(flows: readonly Flow[], flowIndex: number): number {
  const flow = flows[flowIndex];
  if (!flow) return 0;
  const firstBoxHeightPx = flow.boxes[0]?.heightPx ?? 0;
  const nextFlowHeightPx = flow.keepsWithNext ? measureStartHeightPx(flows, flowIndex + 1) : 0;
  return flow.marginTopPx + measureRepeatedHeightPx(flow) + firstBoxHeightPx + nextFlowHeightPx;
}

/** Returns the end of the longest run from `startIndex` that fits. A run has at least one box. */
function findEndIndex(boxes: readonly Box[], startIndex: number, maxHeightPx: number): number {
  let heightPx = 0;
  for (let index = startIndex; index < boxes.length; index += 1) {
    heightPx += boxes[index]?.heightPx ?? 0;
    if (heightPx > maxHeightPx) return Math.max(index, startIndex + 1);
  }
  return boxes.length;
}

/**
 * Assigns boxes to pages by their declared heights. iOS and Android print with different engines,
 * and Android runs no script, so neither the engine nor a measurement can decide the breaks.
 */
export function paginateFlows(allFlows: readonly Flow[], pageHeightPx: number): Box[][] {
  const flows = allFlows.filter((flow) => flow.boxes.length > 0);
  let page: Box[] = [];
  const pages = [page];
  let freeHeightPx = pageHeightPx;

  function startPage(): void {
    page = [];
    pages.push(page);
    freeHeightPx = pageHeightPx;
  }

  function appendBox(box: Box): void {
    page.push(box);
    freeHeightPx -= box.heightPx;
  }

  flows.forEach((flow, flowIndex) => {
    if (page.length > 0) {
      if (measureStartHeightPx(flows, flowIndex) > freeHeightPx) startPage();
      else appendBox(createSpacer(flow.marginTopPx));
    }

    const repeatedHeightPx = measureRepeatedHeightPx(flow);
    let startIndex = 0;
    while (startIndex < flow.boxes.length) {
      if (startIndex > 0) startPage();
      const endIndex = findEndIndex(flow.boxes, startIndex, freeHeightPx - repeatedHeightPx);
      if (flow.header) appendBox(flow.header);
      flow.boxes.slice(startIndex, endIndex).forEach(appendBox);
      if (flow.getFooter) appendBox(flow.getFooter(startIndex, endIndex));
      startIndex = endIndex;
    }
  });
  return pages;
}
