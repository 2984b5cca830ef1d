/* global document, getComputedStyle, NodeFilter, OffscreenCanvas, createImageBitmap */
/**
 * Contrast against the pixels really drawn. axe-core cannot judge text over
 * gradients and translucent surfaces, which is all text here.
 */

const HIDE_INK_CSS =
  '* { color: transparent !important; } path { fill: transparent; }';

/** Runs in the page: the color and box of each text that is enabled and uncovered. */
const listTextSamples = () => {
  const samples = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    const isUncovered = ({ left, right, top, bottom }) =>
      [
        [left + 1, top + 3],
        [right - 1, bottom - 3],
        [(left + right) / 2, bottom - 3],
      ].every(([x, y]) => element.contains(document.elementFromPoint(x, y)));
    if (!element.closest('[aria-hidden=true], [aria-disabled=true]')) {
      for (const box of [...range.getClientRects()].filter(isUncovered)) {
        samples.push({
          name: walker.currentNode.data,
          color: getComputedStyle(element).color,
          box: box.toJSON(),
        });
      }
    }
  }
  return samples;
};

/** Runs in the page: each sample's lowest WCAG contrast ratio over its box in `pngBase64`. */
const computeRatios = async ({ samples, pngBase64 }) => {
  const image = await createImageBitmap(
    await (await fetch(`data:image/png;base64,${pngBase64}`)).blob(),
  );
  const context = new OffscreenCanvas(image.width, image.height).getContext(
    '2d',
    { willReadFrequently: true },
  );
  context.drawImage(image, 0, 0);
  const getLuminance = channels =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const value = channels[index] / 255;
      return (
        sum +
        weight *
          (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
      );
    }, 0.05);
  return samples.map(({ name, color, box }) => {
    const foreground = getLuminance(color.match(/[\d.]+/g));
    // The middle half of a line box holds the glyphs.
    const { data } = context.getImageData(
      box.left,
      box.top + box.height / 4,
      Math.max(box.width, 1),
      box.height / 2,
    );
    let ratio = Infinity;
    for (let offset = 0; offset < data.length; offset += 4) {
      const background = getLuminance(data.subarray(offset, offset + 3));
      ratio = Math.min(
        ratio,
        Math.max(foreground, background) / Math.min(foreground, background),
      );
    }
    return { name, ratio };
  });
};

/** `{ name, ratio }` for each of `samples`, which are `{ name, color, box }`. */
export const measureContrast = async (page, samples) => {
  const png = await page.screenshot({ style: HIDE_INK_CSS });
  return page.evaluate(computeRatios, {
    samples,
    pngBase64: png.toString('base64'),
  });
};

export const measureTextContrast = async page =>
  measureContrast(page, await page.evaluate(listTextSamples));
