/** Writes a MarkedText with its ranges in brackets: `[Z]ack [T]aylor`. */
export function bracketRanges(markedText) {
  if (!markedText) return null;
  return markedText.ranges.reduceRight(
    (text, { start, end }) =>
      `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`,
    markedText.text,
  );
}
