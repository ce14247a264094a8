export type CallPromptResult = 'opened' | 'cancelled' | 'unavailable';

export interface Telephony {
  /** False where the system refuses `tel:` URLs that contain `*` or `#`. */
  readonly acceptsServiceCodes: boolean;
  /** Resolves to false where calls always go through the system prompt. */
  requestDirectCallPermission(): Promise<boolean>;
  /** Starts the call with no prompt. Resolves once the system has the request; rejects on failure. */
  startDirectCall(telUrl: string): Promise<void>;
  openCallPrompt(telUrl: string): Promise<CallPromptResult>;
}
