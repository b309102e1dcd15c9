import { readApiConfig } from './apiConfig';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

function readBaseUrl(isDevelopment: boolean, configuredUrl: string): string | null {
  jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', isDevelopment);
  process.env.EXPO_PUBLIC_API_URL = configuredUrl;
  return readApiConfig().baseUrl;
}

afterEach(() => jest.restoreAllMocks());

describe('in a development build', () => {
  it('defaults to port 8080 of the Metro host', () => {
    expect(readBaseUrl(true, '')).toBe('http://192.168.1.20:8080');
  });

  it('accepts a configured HTTP address', () => {
    expect(readBaseUrl(true, 'http://localhost:9000')).toBe('http://localhost:9000');
  });
});

describe('in a release build', () => {
  it('accepts an HTTPS address', () => {
    expect(readBaseUrl(false, 'https://api.example.com')).toBe('https://api.example.com');
  });

  it.each(['', 'http://api.example.com'])('has no address when configured with "%s"', (url) => {
    expect(readBaseUrl(false, url)).toBeNull();
  });
});
