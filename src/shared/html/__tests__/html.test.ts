import fc from 'fast-check';
import { Platform } from 'react-native';
import { assertProperty } from '~test/support/assertProperty';
import { html } from '../html';
import { renderDocument } from '../renderDocument';

const decodeReferences = (source) =>
  source.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

test('no text becomes a tag or ends an attribute', () => {
  assertProperty(fc.property(fc.string(), (text) => !/[<>"']/.test(html`${text}`.toString())));
});

test('escaped text decodes to the original', () => {
  assertProperty(
    fc.property(fc.string(), (text) => decodeReferences(html`${text}`.toString()) === text)
  );
});

test('a character reference in text is escaped too', () => {
  expect(html`${'&lt;'}`.toString()).toBe('&#38;lt;');
});

test('nested templates are not escaped again, but strings beside them are', () => {
  const markup = html`<p>${[html`<b>${'A & B'}</b>`, '<i>']}</p>`;

  expect(markup.toString()).toBe('<p><b>A &#38; B</b>&#60;i&#62;</p>');
});

test('false, null and undefined render as nothing, and zero as 0', () => {
  expect(html`${false}${null}${undefined}${0}`.toString()).toBe('0');
});

test.each([
  ['ios', true],
  ['android', false],
])('on %s a document has the pagination script: %s', (platform, hasScript) => {
  const replacement = jest.replaceProperty(Platform, 'OS', platform);

  const source = renderDocument({
    language: 'en',
    businessName: 'A',
    title: 'B',
    styles: html``,
    content: null,
  });
  replacement.restore();

  expect(source.includes('<script>')).toBe(hasScript);
});
