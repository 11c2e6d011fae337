/** Returns the `tel:` URL of a number as a site writes it. "+44 (0)20" is dialled as "+4420". */
export function toDialUrl(number: string): string {
  return `tel:${number.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

/** Keeps a number on one line when the text before it wraps. */
export function preventLineBreaks(number: string): string {
  return number.replaceAll(' ', '\u00A0');
}
