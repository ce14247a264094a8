export const MAX_FILE_MEGABYTES = 100;
export const MAX_CARD_COUNT = 50_000;

const MAX_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

export type VCardLimit = 'fileSize' | 'cardCount';

export class VCardLimitError extends Error {
  readonly limit: VCardLimit;

  constructor(limit: VCardLimit, message: string) {
    super(message);
    this.name = 'VCardLimitError';
    this.limit = limit;
  }
}

export function assertByteCountWithinLimit(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) {
    const message = `byteCount ${byteCount} exceeds the limit of ${MAX_FILE_MEGABYTES} MB per file`;
    throw new VCardLimitError('fileSize', message);
  }
}

export function assertCardCountWithinLimit(cardCount: number): void {
  if (cardCount > MAX_CARD_COUNT) {
    const message = `cardCount ${cardCount} exceeds the limit of ${MAX_CARD_COUNT} cards per file`;
    throw new VCardLimitError('cardCount', message);
  }
}
