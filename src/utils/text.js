/** Trims `text` and joins its lines, since pasted text may have several. */
export const normalizeText = text => text.replace(/\s+/g, ' ').trim();

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export const truncateText = (text, maxLength) =>
  text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
