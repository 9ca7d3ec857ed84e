import { renderHtml } from './html';

describe('renderHtml', () => {
  it('escapes markup characters in an interpolated string', () => {
    const { markup } = renderHtml`<p>${`<a href="x">'&'</a>`}</p>`;

    expect(markup).toBe('<p>&lt;a href=&quot;x&quot;&gt;&#39;&amp;&#39;&lt;/a&gt;</p>');
  });

  it('does not escape a nested template twice', () => {
    const { markup } = renderHtml`<p>${renderHtml`<b>${'A & B'}</b>`}</p>`;

    expect(markup).toBe('<p><b>A &amp; B</b></p>');
  });

  it('escapes each string of an array', () => {
    expect(renderHtml`${['<', 0, renderHtml`<br>`]}`.markup).toBe('&lt;0<br>');
  });

  it('removes control characters and keeps line breaks', () => {
    expect(renderHtml`${'a\u0000\u001b\nb'}`.markup).toBe('a\nb');
  });
});
