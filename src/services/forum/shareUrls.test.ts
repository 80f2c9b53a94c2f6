import { removeTrackingParameters } from './shareUrls';

it.each([
  ['https://site.example/a?utm_source=x&UTM_Medium=y', 'https://site.example/a'],
  ['https://site.example/a?q=a%20b&gclid=1#part', 'https://site.example/a?q=a%20b#part'],
  ['https://site.example/a?rdt_page=2', 'https://site.example/a?rdt_page=2'],
])('shares %s as %s', (url, expectedUrl) => {
  expect(removeTrackingParameters(url)).toBe(expectedUrl);
});
