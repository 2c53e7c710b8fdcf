/** Returns the length of `text` in code points, which is how SQLite's `length()` counts. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
