import { html } from './html';

describe('html', () => {
  it('escapes markup in an interpolated string', () => {
    expect(html`<p>${`<b a="1">Tom & Jo's`}</p>`.markup).toBe(
      '<p>&lt;b a=&quot;1&quot;&gt;Tom &amp; Jo&#39;s</p>',
    );
  });

  it('escapes a nested template once', () => {
    expect(html`<p>${[html`<b>${'&'}</b>`, '&']}</p>`.markup).toBe('<p><b>&amp;</b>&amp;</p>');
  });

  it('omits null and false but keeps zero', () => {
    expect(html`<p>${null}${false}${0}</p>`.markup).toBe('<p>0</p>');
  });
});
