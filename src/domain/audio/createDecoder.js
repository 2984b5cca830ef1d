import {
  createIma4Decoder,
  IMA4_FRAMES_PER_PACKET,
  IMA4_PACKET_SIZE,
} from './ima4';
import {
  createALawDecoder,
  createFloatDecoder,
  createMuLawDecoder,
  createSignedDecoder,
  createUnsignedDecoder,
} from './pcm';
import { createUnreadableError } from './soundError';

const PCM_CODECS = {
  signed: { sampleSizes: [1, 2, 3, 4, 8], create: createSignedDecoder },
  unsigned: { sampleSizes: [1], create: createUnsignedDecoder },
  float: { sampleSizes: [4, 8], create: createFloatDecoder },
  muLaw: { sampleSizes: [1], create: createMuLawDecoder },
  aLaw: { sampleSizes: [1], create: createALawDecoder },
};

/**
 * Returns `{ packetSize, framesPerPacket, decode }`. A packet is the smallest
 * decodable unit of all channels. `decode` takes whole packets and returns
 * interleaved 16-bit samples.
 */
export const createDecoder = stream => {
  const { codec, sampleSize, channelCount } = stream;
  if (codec === 'ima4') {
    return {
      packetSize: IMA4_PACKET_SIZE * channelCount,
      framesPerPacket: IMA4_FRAMES_PER_PACKET,
      decode: createIma4Decoder(stream),
    };
  }
  const { sampleSizes, create } = PCM_CODECS[codec];
  if (!sampleSizes.includes(sampleSize)) {
    throw createUnreadableError(
      `sampleSize ${sampleSize} is invalid for codec ${codec}`,
    );
  }
  return {
    packetSize: sampleSize * channelCount,
    framesPerPacket: 1,
    decode: create(stream),
  };
};
