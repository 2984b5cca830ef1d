/**
 * react-native-fs exchanges bytes as base64. Hermes runs `atob` and `btoa` in
 * native code; a JavaScript codec takes over two seconds for a 10 MB import.
 */
/* global atob, btoa */

const MAX_ARGUMENT_COUNT = 8192;

export const decodeBase64 = base64 => {
  const text = atob(base64);
  const { length } = text;
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
};

export const encodeBase64 = bytes => {
  const parts = [];
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    const codes = bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT);
    parts.push(String.fromCharCode.apply(null, codes));
  }
  return btoa(parts.join(''));
};
