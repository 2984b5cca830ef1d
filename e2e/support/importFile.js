import { tapButton } from './phone';

/** Chooses a file named `name` with the content `bytes` in the open Sound Picker. */
export const importFile = async (page, name, bytes) => {
  const chooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, /^Import from Files/);
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
};
