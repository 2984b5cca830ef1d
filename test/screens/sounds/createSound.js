import { getImportedUri } from '../../../src/domain/audio/soundUri';

/** A stored imported sound. */
export const createSound = ({ id = 'harbour', ...overrides } = {}) => ({
  id,
  name: 'Harbour bells',
  builtIn: false,
  fileUri: getImportedUri(id),
  format: 'aiff',
  durationSec: 18,
  sizeBytes: 288000,
  importedAt: '2024-01-01T00:00:00.000Z',
  ...overrides,
});
