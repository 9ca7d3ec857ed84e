import { FULL_DISCLAIMER, printTestDocument, TEST_FORMATTERS } from '../../test/pdf';
import type { PrintedPdf } from '../../test/print-pdf';
import type { Block } from './document';

const SCRIPT_TEXT = '<script>alert("x")</script>';
const NUMBERED_LINES = Array.from({ length: 150 }, (_, index) => `line-${index}.`);

const AWKWARD_TEXTS = [
  'W'.repeat(120),
  '@%'.repeat(60),
  'ÓRGANO DE GOBIERNO '.repeat(6),
  '4'.repeat(120),
  'bdgpq'.repeat(24),
  '無人航空機'.repeat(24),
];

function buildBlocks(text: string): Block[] {
  const field = { label: text, value: text };
  return [
    { type: 'heading', text, caption: text },
    { type: 'paragraph', text },
    { type: 'callout', tone: 'warning', title: text, text },
    { type: 'figures', figures: [field, field, field] },
    { type: 'fields', fields: [field, field, field] },
    {
      type: 'table',
      columns: [1, 2, 1].map((weight) => ({ title: 'Column', weight })),
      rows: [
        {
          cells: [text, { text, caption: text, isBold: true }, { text, tone: 'danger' }],
          note: text,
        },
      ],
    },
    { type: 'signature', statement: text, labels: [text, text] },
  ];
}

describe('a printed document', () => {
  let pdf: PrintedPdf;

  beforeAll(async () => {
    const tallTable: Block = {
      type: 'table',
      columns: [{ title: 'Tall column', weight: 1 }],
      rows: [{ cells: [NUMBERED_LINES.join('\n')] }],
    };
    const blocks = [...[SCRIPT_TEXT, ...AWKWARD_TEXTS].flatMap(buildBlocks), tallTable];
    const document = { title: 'Layout', subtitle: 'W'.repeat(120), blocks };
    pdf = await printTestDocument(document, TEST_FORMATTERS.en);
  });

  it('has exactly the pages that the paginator numbered', () => {
    pdf.pageTexts.forEach((pageText, pageIndex) => {
      expect(pageText).toContain(`Page ${pageIndex + 1} of ${pdf.pageTexts.length}`);
    });
  });

  it.each([
    ['wordmark', 'Hoverbook'],
    ['creation date', 'Created 16 Feb 2027'],
    ['full disclaimer', FULL_DISCLAIMER.en],
  ])('has the %s on every page', (_name, expectedText) => {
    for (const pageText of pdf.pageTexts) expect(pageText).toContain(expectedText);
  });

  it('prints markup as text', () => {
    expect(pdf.pageTexts[0]).toContain(SCRIPT_TEXT);
  });

  it('keeps the widest characters inside their boxes', () => {
    expect(pdf.overflowingTexts).toEqual([]);
  });

  it('prints every line of a row that is taller than a page', () => {
    expect(pdf.pageTexts.join(' ').match(/line-\d+\./g)).toEqual(NUMBERED_LINES);
  });

  it('repeats the table header on each page of the table', () => {
    const tablePageTexts = pdf.pageTexts.filter((pageText) => pageText.includes('line-'));

    expect(tablePageTexts.length).toBeGreaterThan(2);
    for (const pageText of tablePageTexts) expect(pageText).toContain('Tall column');
  });
});
