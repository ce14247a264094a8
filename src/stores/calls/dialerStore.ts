import { createStore, type StoreApi } from 'zustand';

import { extractPastedNumber } from '../../services/calls/dialString';
import { searchByDigits, type DigitSearchResult } from '../../services/search/searchByDigits';
import type { StoreDependencies } from '../storeDependencies';
import type { CallsStore } from './callsStore';

/** Longer than any number with its pauses and access codes. */
const MAX_PASTED_LENGTH = 200;

export interface DialerState extends DigitSearchResult {
  /** A dial string. */
  input: string;
  setInput(input: string): void;
  typeCharacter(character: string): void;
  deleteLastCharacter(): void;
  /** Replaces the input. Resolves to false, and changes nothing, when no number was copied. */
  pasteNumber(): Promise<boolean>;
  /** Returns false when the history is empty. */
  recallLastNumber(): boolean;
}

export type DialerStore = StoreApi<DialerState>;

export function createDialerStore(
  { services, contacts }: StoreDependencies,
  calls: CallsStore,
): DialerStore {
  return createStore<DialerState>((set, get) => {
    function setInput(input: string): void {
      const { callCounts } = calls.getState();
      set({ input, ...searchByDigits(contacts.getState().index, input, { callCounts }) });
    }

    function repeatSearch(): void {
      if (get().input !== '') setInput(get().input);
    }

    contacts.subscribe(({ index }, previous) => {
      if (index !== previous.index) repeatSearch();
    });
    calls.subscribe(({ callCounts }, previous) => {
      if (callCounts !== previous.callCounts) repeatSearch();
    });

    return {
      input: '',
      candidates: [],
      matchCount: 0,
      setInput,
      typeCharacter: (character) => setInput(get().input + character),
      deleteLastCharacter: () => setInput(get().input.slice(0, -1)),

      async pasteNumber() {
        const dialString = extractPastedNumber(await services.clipboard.readText());
        if (dialString === '' || dialString.length > MAX_PASTED_LENGTH) return false;
        setInput(dialString);
        return true;
      },

      recallLastNumber() {
        const [lastCall] = calls.getState().calls;
        if (lastCall) setInput(lastCall.record.number);
        return lastCall !== undefined;
      },
    };
  });
}
