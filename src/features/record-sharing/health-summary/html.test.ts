import { createCssString, html } from './html';

it('escapes an interpolated string', () => {
  expect(html`<p>${`<b>&"'`}</p>`.markup).toBe('<p>&#60;b&#62;&#38;&#34;&#39;</p>');
});

it('inserts nested markup without escaping it again', () => {
  expect(html`<p>${[html`<b>${'&'}</b>`, null, 0]}</p>`.markup).toBe('<p><b>&#38;</b>0</p>');
});

it('escapes each code point of a CSS string', () => {
  expect(createCssString('"<🐶').markup).toBe('"\\22\\3c\\1f436"');
});
