import { createImportPipeline } from '../../../src/domain/audio/createImportPipeline';
import { readWavFile } from '../../../src/domain/audio/wavFile';
import { createAiffBytes, createWavBytes } from '../../createAudioBytes';
import { SoundImporter } from '../../fakes/SoundImporter';

const registerWav = (importer, options) =>
  importer.registerFile('file:///a.wav', {
    name: 'a.wav',
    bytes: createWavBytes(options),
  });

/** Imports `bytes` through a `readSource` of the test's own. */
const importWithReader = (bytes, readSource) =>
  createImportPipeline(
    { readSource, releaseSource: async () => {}, appendFile: async () => {} },
    { needsRingCopy: false },
  ).importFile(
    { uri: 'content://a', name: 'a.wav', sizeBytes: bytes.length },
    'id',
  );

describe('importFile', () => {
  test('describes the picked file', async () => {
    const importer = new SoundImporter();
    const bytes = createAiffBytes({ durationSec: 2 });
    importer.setNextFile({ name: 'Harp.aiff', bytes });
    expect(await importer.importFile(await importer.pickFile(), 'id')).toEqual({
      fileUri: 'imported:id.wav',
      format: 'aiff',
      durationSec: 2,
      sizeBytes: bytes.length,
    });
  });

  test('stores the whole file under the sound id', async () => {
    const importer = new SoundImporter();
    await importer.importFile(registerWav(importer, { durationSec: 20 }), 'id');
    expect(
      Buffer.compare(
        importer.files.get('id.wav'),
        createWavBytes({ durationSec: 20 }),
      ),
    ).toBe(0);
  });

  test('reports progress that rises to 1', async () => {
    const importer = new SoundImporter({ needsRingCopy: true });
    const values = [];
    await importer.importFile(
      registerWav(importer, { durationSec: 10 }),
      'id',
      value => values.push(value),
    );
    expect(values.length).toBeGreaterThan(3);
    expect(values).toEqual([...values].sort((a, b) => a - b));
    expect(values.at(-1)).toBe(1);
  });

  test('repeats a short clip to fill a 29 s ring copy', async () => {
    const importer = new SoundImporter({ needsRingCopy: true });
    await importer.importFile(
      registerWav(importer, { durationSec: 0.37 }),
      'id',
    );
    const clip = readWavFile(importer.files.get('id.wav')).samples;
    const { samples } = readWavFile(importer.files.get('id_ring.wav'));
    expect(samples).toHaveLength(29 * 8000);
    expect(
      samples.findIndex(
        (sample, index) => sample !== clip[index % clip.length],
      ),
    ).toBe(-1);
  });

  test.each([
    [15, true],
    [1, false],
  ])(
    'writes no ring copy for %d s when needsRingCopy is %s',
    async (durationSec, needsRingCopy) => {
      const importer = new SoundImporter({ needsRingCopy });
      await importer.importFile(registerWav(importer, { durationSec }), 'id');
      expect(importer.getFileNames()).toEqual(['id.wav']);
    },
  );

  test.each([0, 300000])(
    'leaves no file when the disk has %d free bytes',
    async freeBytes => {
      const importer = new SoundImporter({ needsRingCopy: true });
      importer.setFreeSpace(freeBytes);
      await expect(
        importer.importFile(registerWav(importer), 'id'),
      ).rejects.toMatchObject({ code: 'writeFailed' });
      expect(importer.getFileNames()).toEqual([]);
    },
  );

  test.each([1, 45])(
    'releases the temporary copy of a %d s file',
    async durationSec => {
      const importer = new SoundImporter();
      const file = registerWav(importer, { durationSec });
      await Promise.allSettled([importer.importFile(file, 'id')]);
      expect(importer.releasedUris).toEqual([file.uri]);
    },
  );

  test('refuses a 500 MB file from its header', async () => {
    const importer = new SoundImporter();
    const sizeBytes = 500 * 1024 * 1024;
    const bytes = createWavBytes({ durationSec: 0 });
    new DataView(bytes.buffer).setUint32(40, sizeBytes - bytes.length, true);
    const file = importer.registerFile('file:///a.wav', {
      name: 'a.wav',
      bytes,
      sizeBytes,
    });
    await expect(importer.importFile(file, 'id')).rejects.toMatchObject({
      code: 'tooLong',
    });
    expect(importer.readSizeBytes).toBeLessThan(100);
  });

  test('measures a file whose size is not reported', async () => {
    const importer = new SoundImporter();
    const file = registerWav(importer);
    expect(
      await importer.importFile({ ...file, sizeBytes: null }, 'id'),
    ).toMatchObject({ durationSec: 1, sizeBytes: file.sizeBytes });
  });

  test('continues after a short read', async () => {
    const bytes = createWavBytes();
    const readSource = async (uri, offset, length) =>
      bytes.subarray(offset, offset + Math.min(length, 7));
    expect(await importWithReader(bytes, readSource)).toMatchObject({
      durationSec: 1,
    });
  });

  test('reports a failed read as unreadableFile', async () => {
    const readSource = () => Promise.reject(new Error('ENOENT'));
    await expect(
      importWithReader(createWavBytes(), readSource),
    ).rejects.toMatchObject({ code: 'unreadableFile' });
  });
});

describe('deleteFilesExcept', () => {
  test('deletes unlisted sounds with their ring copies', async () => {
    const importer = new SoundImporter({ needsRingCopy: true });
    await importer.importFile(registerWav(importer), 'kept');
    await importer.importFile(registerWav(importer), 'deleted');
    await importer.deleteFilesExcept(['builtin:lark.wav', 'imported:kept.wav']);
    expect(importer.getFileNames()).toEqual(['kept.wav', 'kept_ring.wav']);
  });

  test('keeps the files of a running import', async () => {
    const importer = new SoundImporter({ needsRingCopy: true });
    const deletions = [];
    await importer.importFile(registerWav(importer), 'id', () =>
      deletions.push(importer.deleteFilesExcept([])),
    );
    await Promise.all(deletions);
    expect(importer.getFileNames()).toEqual(['id.wav', 'id_ring.wav']);
  });
});
