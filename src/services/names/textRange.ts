/** UTF-16 offsets into a string. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Text with the sorted, non-overlapping ranges to highlight. */
export interface MarkedText {
  text: string;
  ranges: TextRange[];
}

/** Joins the ranges that touch or overlap. */
export function createMarkedText(text: string, ranges: TextRange[] = []): MarkedText {
  if (ranges.length < 2) return { text, ranges };
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((left, right) => left.start - right.start)) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else mergedRanges.push({ start, end });
  }
  return { text, ranges: mergedRanges };
}
