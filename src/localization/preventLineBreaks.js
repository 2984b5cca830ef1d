/** Makes the spaces of `text` non-breaking, so a date or duration wraps as a whole. */
export const preventLineBreaks = text => text.replaceAll(' ', '\u00A0');
