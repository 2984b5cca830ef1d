/* global navigator */

/** The preview's sounds directory, in the origin private file system. */
const getDirectory = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('sounds', {
    create: true,
  });

export const readFile = async fileName =>
  (await (await getDirectory()).getFileHandle(fileName)).getFile();

export const appendFile = async (fileName, bytes) => {
  const handle = await (
    await getDirectory()
  ).getFileHandle(fileName, { create: true });
  const { size } = await handle.getFile();
  const writer = await handle.createWritable({ keepExistingData: true });
  await writer.write({ type: 'write', position: size, data: bytes });
  await writer.close();
};

export const deleteFile = async fileName =>
  (await getDirectory()).removeEntry(fileName);

export const listFileNames = async () =>
  Array.fromAsync((await getDirectory()).keys());
