/** UUIDs that count up, so that they have a real id's length and sort in the order made. */
export function sequentialIds() {
  let count = 0;
  return () => `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;
}
