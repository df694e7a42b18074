import { parseLink } from './linkConfig';

test.each([
  ['sawa://invite/ABCD2345', 'EnterCode', { code: 'ABCD2345' }],
  ['sawa://invite/ABCD2345/', 'EnterCode', { code: 'ABCD2345' }],
  ['sawa://outings/outing-1', 'Outing', { outingId: 'outing-1' }],
  ['sawa://sos/sos-1', 'SosAlert', { sosId: 'sos-1' }],
])('%s opens %s', (url, name, params) => {
  expect(parseLink(url)).toMatchObject({ payload: { name, params } });
});

test('a query does not replace a parameter of the path', () => {
  const action = parseLink('sawa://invite/ABCD2345?code=A&code=B');

  expect(action.payload.params).toEqual({ code: 'ABCD2345' });
});

test.each([
  'sawa://',
  'sawa://unknown',
  'sawa://DeleteAccount',
  'sawa://invite/%E0%A4%A',
])('%s opens nothing', url => {
  expect(parseLink(url)).toBeUndefined();
});
