export interface KeyDefinition {
  character: string;
  /** Printed beside the character. */
  caption: string;
  /** What a long press types instead of `character`. */
  alternate?: string;
}

export const KEY_ROWS: readonly (readonly KeyDefinition[])[] = [
  [
    { character: '1', caption: '' },
    { character: '2', caption: 'ABC' },
    { character: '3', caption: 'DEF' },
  ],
  [
    { character: '4', caption: 'GHI' },
    { character: '5', caption: 'JKL' },
    { character: '6', caption: 'MNO' },
  ],
  [
    { character: '7', caption: 'PQRS' },
    { character: '8', caption: 'TUV' },
    { character: '9', caption: 'WXYZ' },
  ],
  [
    { character: '*', caption: ',', alternate: ',' },
    { character: '0', caption: '+', alternate: '+' },
    { character: '#', caption: ';', alternate: ';' },
  ],
];

export const KEY_SIZES = {
  full: { height: 54, gap: 8, displayHeight: 56 },
  compact: { height: 44, gap: 6, displayHeight: 48 },
} as const;

export type KeySize = keyof typeof KEY_SIZES;

/** On a shorter screen, full-size keys would leave no room for candidates. */
export const MIN_SCREEN_HEIGHT_FOR_FULL_KEYS = 660;
