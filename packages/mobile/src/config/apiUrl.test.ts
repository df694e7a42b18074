import { NativeModules } from 'react-native';
import { resolveApiUrl } from './apiUrl';

test('uses the configured address without its trailing slash', () => {
  expect(resolveApiUrl('https://api.example.com/', false)).toBe(
    'https://api.example.com'
  );
});

test("a debug build defaults to port 8000 of Metro's host", () => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
    scriptURL: 'http://10.0.2.2:8081/index.bundle?dev=true',
  });

  expect(resolveApiUrl(undefined, true)).toBe('http://10.0.2.2:8000');
});

test.each([undefined, '', 'http://api.example.com'])(
  'a release build refuses the address %p',
  url => {
    expect(() => resolveApiUrl(url, false)).toThrow('SAWA_API_URL');
  }
);
