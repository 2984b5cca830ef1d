import { decodeBase64, encodeBase64 } from '../../../src/domain/audio/base64';

describe.each([0, 1, 2, 3, 20000])('%d bytes', length => {
  const bytes = Uint8Array.from({ length }, (_, index) => 255 - index * 7);
  const base64 = Buffer.from(bytes).toString('base64');

  test('encodeBase64 agrees with Buffer', () => {
    expect(encodeBase64(bytes)).toBe(base64);
  });

  test('decodeBase64 agrees with Buffer', () => {
    expect(decodeBase64(base64)).toEqual(bytes);
  });
});
