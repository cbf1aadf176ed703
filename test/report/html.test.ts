import { html, serializeHtml } from '../../src/report/html';

test('escapes every markup character of an interpolated string', () => {
  expect(serializeHtml(html`${`<>&"'`}`)).toBe('&#60;&#62;&#38;&#34;&#39;');
});

test('does not escape nested templates again', () => {
  const items = ['a&', 'b'].map((text) => html`<b>${text}</b>`);

  expect(serializeHtml(html`<p>${items}</p>`)).toBe('<p><b>a&#38;</b><b>b</b></p>');
});

test('prints 0, but nothing for false and null', () => {
  expect(serializeHtml(html`${0}${false}${null}`)).toBe('0');
});
