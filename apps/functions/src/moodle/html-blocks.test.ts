import { lessonBlockSchema } from '@hoverbook/core/lesson-block';
import { array, assert, constantFrom, oneof, property, string } from 'fast-check';
import { convertHtmlToBlocks, convertHtmlToText } from './html-blocks';

const convertHtml = (html) =>
  convertHtmlToBlocks(html, 'https://campus.example.com/book/1/index.html');

describe('convertHtmlToBlocks', () => {
  it('keeps nested formatting and collapses white space', () => {
    expect(convertHtml('<p>\n Stay  <b> below <i>120&nbsp;m</i></b> </p>')[0].spans).toEqual([
      { text: 'Stay ' },
      { text: 'below ', isBold: true },
      { text: '120\u00a0m', isBold: true, isItalic: true },
    ]);
  });

  it('drops scripts, styles, attributes and empty paragraphs', () => {
    const html =
      '<script>alert(1)</script><style>p{}</style><p>&nbsp;<br></p><p onclick="a()">Text</p>';

    expect(convertHtml(html)).toEqual([{ type: 'paragraph', spans: [{ text: 'Text' }] }]);
  });

  it.each([
    'javascript:alert(1)',
    ' JavaScript:alert(1)',
    'data:text/html,a',
    'file:///a',
    'intent://a',
  ])('keeps only the text of a link to %s', (url) => {
    expect(convertHtml(`<a href="${url}">Link</a>`)[0].spans).toEqual([{ text: 'Link' }]);
  });

  it('resolves a relative link', () => {
    expect(convertHtml('<a href="/a?b=1&amp;c=2">Link</a>')[0].spans[0].linkUrl).toBe(
      'https://campus.example.com/a?b=1&c=2',
    );
  });

  it('splits a paragraph around an image', () => {
    expect(convertHtml('<p>Before<img src="a b.png" alt="Chart">After</p>')).toMatchObject([
      { spans: [{ text: 'Before' }] },
      { altText: 'Chart', media: { sourceUrl: 'https://campus.example.com/book/1/a%20b.png' } },
      { spans: [{ text: 'After' }] },
    ]);
  });

  it.each([
    '<iframe src="https://a.example"></iframe>',
    '<video>Fallback</video>',
    '<img src="data:image/png;base64,AA">',
  ])('marks %s as an embed', (html) => {
    expect(convertHtml(html)).toEqual([{ type: 'embed' }]);
  });

  it('numbers and nests list items', () => {
    expect(
      convertHtml('<ol start="3">\n<li><p>A</p><ul><li>B</li></ul></li>\n<li>C</ol>'),
    ).toMatchObject([
      { depth: 0, ordinal: 3, spans: [{ text: 'A' }] },
      { depth: 1, ordinal: null, spans: [{ text: 'B' }] },
      { depth: 0, ordinal: 4, spans: [{ text: 'C' }] },
    ]);
  });

  it('converts a table and places its images after it', () => {
    expect(
      convertHtml(
        '<table><thead><tr><th>Class</th></tr></thead><tr><td>C2<img src="a.png"></td></tr></table>',
      ),
    ).toMatchObject([
      {
        rows: [
          { cells: [{ isHeader: true, spans: [{ text: 'Class' }] }] },
          { cells: [{ isHeader: false, spans: [{ text: 'C2' }] }] },
        ],
      },
      { type: 'image' },
    ]);
  });

  it('keeps the white space of preformatted text', () => {
    expect(convertHtml('<pre>a  b\n c</pre>')).toEqual([{ type: 'code', text: 'a  b\n c' }]);
  });

  it('returns valid blocks for arbitrary markup', () => {
    const tag = constantFrom(
      '<p>',
      '</p>',
      '<ol start="x">',
      '<li>',
      '<table>',
      '<tr>',
      '<td>',
      '<a href="',
      '<img src="',
      '">',
      '<br>',
      '<h2>',
    );

    assert(
      property(array(oneof(tag, string()), { maxLength: 30 }), (parts) => {
        const blocks = convertHtml(parts.join(''));
        expect(lessonBlockSchema.array().parse(blocks)).toEqual(blocks);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('convertHtmlToText', () => {
  it.each([
    ['<span lang="en">A1/A3</span> &amp; <b>A2</b>', 'A1/A3 & A2'],
    ['Mass &lt;250 g &amp;amp;', 'Mass <250 g &amp;'],
    ['<p>One</p><ul><li>Two</li></ul>', 'One\nTwo'],
    ['10<sup>2</sup> on the 1<sup>st</sup>', '10^2 on the 1st'],
  ])('converts %s', (html, text) => {
    expect(convertHtmlToText(html)).toBe(text);
  });
});
