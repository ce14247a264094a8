/** Connects a long operation to its progress bar and Cancel button. */
export interface JobControl {
  /** Operations check this between items, and stop after the current one. */
  isCancelled(): boolean;
  /** Operations await this after each item. It yields to the event loop when a slice has expired. */
  reportProgress(completedCount: number, totalCount: number): Promise<void>;
}
