import { extractProvisionLines, toRuleParagraphs } from './provision-extractor';

const MARKDOWN = `
#### Article\u00a02
##### Terms
- (1) first ([^E0001]) term;
   - (a) nested point;
   - (2) nested number;
- (2)Second term.

Closing words.
> Editorial note.
[^E0001]: Footnote.
#### Article 20
Another article.
#### **UAS.STS-01.020 Scenario**
Bold heading.
###### Artículo 7. Título.
1. Primer apartado:
a) Primera letra:
1.º Primer ordinal.
2.º Segundo ordinal.
b) Segunda letra.
2. Segundo apartado.
`;

it.each([
  ['Article 20', [], ['Another article.']],
  ['UAS.STS-01.020', [], ['Bold heading.']],
  ['Article 2', ['1', 'a'], ['   - (a) nested point;', '   - (2) nested number;']],
  ['Article 2', ['2'], ['- (2)Second term.']],
  ['Artículo 7', ['1', 'a'], ['a) Primera letra:', '1.º Primer ordinal.', '2.º Segundo ordinal.']],
  ['Artículo 7', ['2'], ['2. Segundo apartado.']],
])('extracts %s %j', (heading, markerPath, expectedLines) => {
  expect(extractProvisionLines(MARKDOWN, heading, markerPath)).toEqual(expectedLines);
});

it('converts a section to indented paragraphs without notes or Markdown', () => {
  expect(toRuleParagraphs(extractProvisionLines(MARKDOWN, 'Article 2', []))).toEqual([
    { depth: 0, text: 'Terms' },
    { depth: 1, text: '(1) first term;' },
    { depth: 2, text: '(a) nested point;' },
    { depth: 2, text: '(2) nested number;' },
    { depth: 1, text: '(2) Second term.' },
    { depth: 0, text: 'Closing words.' },
  ]);
});

it('keeps the text of a link and drops its address', () => {
  expect(toRuleParagraphs(['[Image omitted](https://example.com/a)'])[0].text).toBe(
    '[Image omitted]',
  );
});

it('names a missing heading', () => {
  expect(() => extractProvisionLines(MARKDOWN, 'Article 3', [])).toThrow('heading "Article 3"');
});

it('names a missing marker', () => {
  expect(() => extractProvisionLines(MARKDOWN, 'Article 2', ['9'])).toThrow('marker "9"');
});
