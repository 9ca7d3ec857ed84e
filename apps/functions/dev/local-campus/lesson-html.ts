import type { LessonBlock, TextSpan } from '@hoverbook/core/lesson-block';

export function encodeEntities(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderTag(name: string, html: string): string {
  return `<${name}>${html}</${name}>`;
}

function renderSpan({ text, isBold, isItalic, linkUrl }: TextSpan): string {
  let html = encodeEntities(text);
  if (isBold) html = renderTag('strong', html);
  if (isItalic) html = renderTag('em', html);
  return linkUrl ? `<a href="${encodeEntities(linkUrl)}">${html}</a>` : html;
}

function renderSpans(tagName: string, spans: TextSpan[]): string {
  return renderTag(tagName, spans.map(renderSpan).join(''));
}

function renderBlock(block: LessonBlock): string {
  switch (block.type) {
    case 'heading':
      return renderSpans(`h${block.level + 2}`, block.spans);
    case 'paragraph':
      return renderSpans('p', block.spans);
    case 'quote':
      return renderSpans('blockquote', block.spans);
    case 'list-item': {
      const item = renderSpans('li', block.spans);
      return block.ordinal === null
        ? renderTag('ul', item)
        : `<ol start="${block.ordinal}">${item}</ol>`;
    }
    case 'code':
      return renderTag('pre', encodeEntities(block.text));
    case 'image':
      return `<img src="${block.media.sourceUrl}" alt="${encodeEntities(block.altText)}">`;
    case 'table': {
      const rows = block.rows.map(({ cells }) =>
        renderTag(
          'tr',
          cells.map((cell) => renderSpans(cell.isHeader ? 'th' : 'td', cell.spans)).join(''),
        ),
      );
      return renderTag('table', rows.join(''));
    }
    case 'divider':
      return '<hr>';
    case 'embed':
      return renderTag('iframe', '');
  }
}

export function renderLessonHtml(blocks: LessonBlock[]): string {
  return blocks.map(renderBlock).join('\n');
}
