/** A JobControl that cancels itself once `cancelAfterCount` items are complete. */
export function createJobControl({ cancelAfterCount = Infinity } = {}) {
  const progressReports = [];
  return {
    progressReports,
    isCancelled: () => (progressReports.at(-1)?.completedCount ?? 0) >= cancelAfterCount,
    async reportProgress(completedCount, totalCount) {
      progressReports.push({ completedCount, totalCount });
    },
  };
}
