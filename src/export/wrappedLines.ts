/** Wrapping at word boundaries leaves about this share of a line filled. */
const LINE_FILL = 0.85;

/** Estimates the lines that `text` takes in a column of `width` characters. */
export function countWrappedLines(text: string, width: number): number {
  return text
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / (width * LINE_FILL))), 0);
}
