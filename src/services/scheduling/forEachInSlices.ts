import type { TimeSlicer } from './timeSlicer';

/** Visits every item in order, and yields to the event loop whenever a slice has expired. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  slicer: TimeSlicer,
  visitItem: (item: Item) => void,
): Promise<void> {
  for (const item of items) {
    visitItem(item);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
}
