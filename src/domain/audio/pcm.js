/** Decoders from a Uint8Array of PCM samples to an Int16Array. */

const createByteDecoder = decodeByte => {
  const table = Int16Array.from({ length: 256 }, (_, byte) => decodeByte(byte));
  return bytes => {
    const sampleCount = bytes.length;
    const samples = new Int16Array(sampleCount);
    for (let index = 0; index < sampleCount; index++) {
      samples[index] = table[bytes[index]];
    }
    return samples;
  };
};

export const createUnsignedDecoder = () =>
  createByteDecoder(byte => (byte - 128) << 8);

/** ITU-T G.711: an inverted sign, 3-bit exponent and 4-bit mantissa. */
export const createMuLawDecoder = () =>
  createByteDecoder(byte => {
    const code = ~byte;
    const magnitude = ((((code & 0x0f) << 3) + 132) << ((code >> 4) & 7)) - 132;
    return code & 0x80 ? -magnitude : magnitude;
  });

/** ITU-T G.711: the same fields, with the even bits inverted. */
export const createALawDecoder = () =>
  createByteDecoder(byte => {
    const code = byte ^ 0x55;
    const exponent = (code >> 4) & 7;
    const mantissa = ((code & 0x0f) << 4) + 8;
    const magnitude =
      exponent === 0 ? mantissa : (mantissa + 256) << (exponent - 1);
    return code & 0x80 ? magnitude : -magnitude;
  });

/** Keeps the two most significant bytes of each sample. */
export const createSignedDecoder = ({ sampleSize, isLittleEndian }) => {
  if (sampleSize === 1) {
    return createByteDecoder(byte => byte << 8);
  }
  if (sampleSize === 2 && isLittleEndian) {
    return bytes =>
      new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
  }
  return bytes => {
    const sampleCount = bytes.length / sampleSize;
    const samples = new Int16Array(sampleCount);
    const lowByteDistance = isLittleEndian ? -1 : 1;
    let offset = isLittleEndian ? sampleSize - 1 : 0;
    for (let index = 0; index < sampleCount; index++, offset += sampleSize) {
      samples[index] = (bytes[offset] << 8) | bytes[offset + lowByteDistance];
    }
    return samples;
  };
};

/** Clips samples outside -1..1. NaN is stored as 0. */
export const createFloatDecoder = ({ sampleSize, isLittleEndian }) => {
  const FloatArray = sampleSize === 4 ? Float32Array : Float64Array;
  return bytes => {
    // Reversing the bytes, then the values, swaps the byte order in two native
    // calls. DataView would cost Hermes one call for each sample.
    const values = isLittleEndian
      ? new FloatArray(bytes.slice().buffer)
      : new FloatArray(bytes.slice().reverse().buffer).reverse();
    const sampleCount = values.length;
    const samples = new Int16Array(sampleCount);
    for (let index = 0; index < sampleCount; index++) {
      const value = values[index];
      samples[index] =
        value >= 1 ? 32767 : value <= -1 ? -32768 : value * 32768;
    }
    return samples;
  };
};
