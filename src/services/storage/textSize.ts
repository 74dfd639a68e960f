/** Whether the text takes more than `limit` bytes as UTF-8, where no UTF-16 unit takes over 3. */
export const exceedsBytes = (text: string, limit: number): boolean =>
  text.length * 3 > limit && new TextEncoder().encode(text).length > limit;
