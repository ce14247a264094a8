const SLICE_DURATION_MS = 12;

/** Splits a long loop into slices, between which the UI renders and handles input. */
export interface TimeSlicer {
  isSliceExpired(): boolean;
  yieldToEventLoop(): Promise<void>;
}

export function createTimeSlicer(): TimeSlicer {
  let sliceStartTime = Date.now();
  return {
    isSliceExpired: () => Date.now() - sliceStartTime >= SLICE_DURATION_MS,
    async yieldToEventLoop() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    },
  };
}
