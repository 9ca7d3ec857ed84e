import type { LessonBlock, TextSpan } from '@hoverbook/core/lesson-block';
import { type AnyNode, type Element, isTag, isText } from 'domhandler';
import { DomUtils, parseDocument } from 'htmlparser2';
import { createMedia, resolveUrl, WEB_PROTOCOLS } from './web-url';

const OMITTED_TAGS = new Set([
  'button',
  'head',
  'noscript',
  'script',
  'select',
  'style',
  'template',
  'textarea',
  'title',
]);
const EMBED_TAGS = new Set([
  'audio',
  'canvas',
  'embed',
  'iframe',
  'math',
  'object',
  'svg',
  'video',
]);
const CONTAINER_TAG_PATTERN =
  /^(address|article|aside|caption|center|d[dlt]|details|div|fig\w+|footer|header|li|main|p|section|summary)$/;
const HEADING_TAG_PATTERN = /^h[1-6]$/;
/** Excludes the no-break space, which HTML does not collapse. */
const WHITESPACE_PATTERN = /[ \t\r\n\f]+/g;

type SpanStyle = Omit<TextSpan, 'text'>;

const STYLE_BY_TAG = new Map<string, SpanStyle>([
  ['b', { isBold: true }],
  ['strong', { isBold: true }],
  ['i', { isItalic: true }],
  ['em', { isItalic: true }],
  ['code', { isCode: true }],
]);

/** The state that text inherits from its ancestor elements. */
interface Scope {
  style: SpanStyle;
  listDepth: number;
  createBlock: (spans: TextSpan[]) => LessonBlock;
}

const createParagraph = (spans: TextSpan[]): LessonBlock => ({ type: 'paragraph', spans });
const ROOT_SCOPE: Scope = { style: {}, listDepth: 0, createBlock: createParagraph };

function trimSpans(spans: TextSpan[]): TextSpan[] {
  const hasContent = (span: TextSpan): boolean => span.text.trim() !== '';
  const contentSpans = spans.slice(
    spans.findIndex(hasContent),
    spans.findLastIndex(hasContent) + 1,
  );
  return contentSpans.map((span, index) => {
    const text = index === 0 ? span.text.trimStart() : span.text;
    return { ...span, text: index === contentSpans.length - 1 ? text.trimEnd() : text };
  });
}

function joinBlockSpans(blocks: LessonBlock[]): TextSpan[] {
  const spans = blocks.flatMap((block): TextSpan[] => {
    if ('spans' in block) return [{ text: '\n' }, ...block.spans];
    return block.type === 'code' ? [{ text: '\n' }, { text: block.text, isCode: true }] : [];
  });
  return spans.slice(1);
}

function listChildElements(element: Element, ...tagNames: string[]): Element[] {
  return element.children.filter(isTag).filter((child) => tagNames.includes(child.name));
}

class BlockWriter {
  private readonly blocks: LessonBlock[] = [];
  private pendingSpans: TextSpan[] = [];

  constructor(private readonly baseUrl: string | undefined) {}

  convertNodes(nodes: AnyNode[]): LessonBlock[] {
    this.writeBlock(nodes, ROOT_SCOPE);
    return this.blocks;
  }

  private flushSpans(scope: Scope): void {
    const spans = trimSpans(this.pendingSpans);
    this.pendingSpans = [];
    if (spans.length > 0) this.blocks.push(scope.createBlock(spans));
  }

  private addBlock(block: LessonBlock, scope: Scope): void {
    this.flushSpans(scope);
    this.blocks.push(block);
  }

  private writeBlock(nodes: AnyNode[], outerScope: Scope, changes: Partial<Scope> = {}): void {
    const scope = { ...outerScope, ...changes };
    this.flushSpans(outerScope);
    this.writeNodes(nodes, scope);
    this.flushSpans(scope);
  }

  private writeNodes(nodes: AnyNode[], scope: Scope): void {
    for (const node of nodes) {
      if (isText(node)) this.writeText(node.data, scope);
      else if (isTag(node) && !OMITTED_TAGS.has(node.name)) this.writeElement(node, scope);
    }
  }

  private writeText(sourceText: string, scope: Scope): void {
    const collapsedText = sourceText.replace(WHITESPACE_PATTERN, ' ');
    const previousCharacter = this.pendingSpans.at(-1)?.text.at(-1);
    const isAfterWhitespace = previousCharacter === ' ' || previousCharacter === '\n';
    const text = isAfterWhitespace ? collapsedText.replace(/^ /, '') : collapsedText;
    if (text !== '') this.pendingSpans.push({ ...scope.style, text });
  }

  private writeElement(element: Element, scope: Scope): void {
    const { name, children } = element;
    if (name === 'br') this.pendingSpans.push({ text: '\n' });
    else if (name === 'hr') this.addBlock({ type: 'divider' }, scope);
    else if (name === 'img') this.writeImage(element, scope);
    else if (name === 'ul' || name === 'ol') this.writeList(element, scope);
    else if (name === 'table') this.writeTable(element, scope);
    else if (EMBED_TAGS.has(name)) this.addBlock({ type: 'embed' }, scope);
    else if (CONTAINER_TAG_PATTERN.test(name)) this.writeBlock(children, scope);
    else if (name === 'pre') {
      this.addBlock({ type: 'code', text: DomUtils.textContent(element).trimEnd() }, scope);
    } else if (name === 'blockquote') {
      this.writeBlock(children, scope, { createBlock: (spans) => ({ type: 'quote', spans }) });
    } else if (HEADING_TAG_PATTERN.test(name)) {
      // Moodle's editors offer h3 as the largest heading.
      const level = name <= 'h3' ? 1 : 2;
      this.writeBlock(children, scope, {
        createBlock: (spans) => ({ type: 'heading', level, spans }),
      });
    } else this.writeInline(element, scope);
  }

  private writeInline({ name, attribs, children }: Element, scope: Scope): void {
    const linkUrl =
      name === 'a' && resolveUrl(attribs.href, this.baseUrl, [...WEB_PROTOCOLS, 'mailto:']);
    const style = { ...scope.style, ...STYLE_BY_TAG.get(name), ...(linkUrl ? { linkUrl } : {}) };
    // Without a marker, 10<sup>2</sup> would read as 102.
    if (name === 'sup' && /^[-−]?\d/.test(DomUtils.textContent(children)))
      this.writeText('^', scope);
    this.writeNodes(children, { ...scope, style });
  }

  private writeImage({ attribs }: Element, scope: Scope): void {
    const sourceUrl = resolveUrl(attribs.src, this.baseUrl);
    const altText = attribs.alt ?? '';
    this.addBlock(
      sourceUrl ? { type: 'image', media: createMedia(sourceUrl), altText } : { type: 'embed' },
      scope,
    );
  }

  private writeList(list: Element, scope: Scope): void {
    const depth = scope.listDepth;
    let nextOrdinal = /^\d{1,9}$/.test(list.attribs.start ?? '') ? Number(list.attribs.start) : 1;
    for (const child of list.children) {
      let hasMarker = false;
      const createBlock = (spans: TextSpan[]): LessonBlock => {
        if (hasMarker) return createParagraph(spans);
        hasMarker = true;
        const ordinal = list.name === 'ol' ? nextOrdinal : null;
        nextOrdinal += 1;
        return { type: 'list-item', depth, ordinal, spans };
      };
      this.writeBlock([child], scope, { listDepth: depth + 1, createBlock });
    }
  }

  /** A cell holds only text. Its images, embeds and nested tables follow the table. */
  private writeTable(table: Element, scope: Scope): void {
    const rowElements = listChildElements(table, 'thead', 'tbody', 'tfoot', 'tr').flatMap(
      (child) => (child.name === 'tr' ? [child] : listChildElements(child, 'tr')),
    );
    const followingBlocks: LessonBlock[] = [];
    const rows = rowElements.map((row) => ({
      cells: listChildElements(row, 'th', 'td').map((cell) => {
        const cellBlocks = new BlockWriter(this.baseUrl).convertNodes(cell.children);
        followingBlocks.push(
          ...cellBlocks.filter(({ type }) => ['image', 'embed', 'table'].includes(type)),
        );
        return { isHeader: cell.name === 'th', spans: joinBlockSpans(cellBlocks) };
      }),
    }));

    this.writeBlock(listChildElements(table, 'caption'), scope);
    const hasText = rows.some((row) => row.cells.some((cell) => cell.spans.length > 0));
    if (hasText) this.blocks.push({ type: 'table', rows });
    this.blocks.push(...followingBlocks);
  }
}

/** Keeps only text, known formatting and web links, so no markup or script reaches the app. */
export function convertHtmlToBlocks(html: string, baseUrl?: string): LessonBlock[] {
  return new BlockWriter(baseUrl).convertNodes(parseDocument(html).children);
}

/** Strips tags and decodes entities. Each block is a line, and every space can break. */
export function convertHtmlToText(html: string): string {
  return joinBlockSpans(convertHtmlToBlocks(html))
    .map((span) => span.text.replaceAll('\u00a0', ' '))
    .join('');
}
