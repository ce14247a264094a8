import anyAscii from 'any-ascii';

const ASCII_WORD = /^[A-Za-z0-9]*$/;
// any-ascii spells out emoji and symbols, such as ":star:", so they are removed first.
const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{Nd}\p{Nl}]/gu;

// any-ascii maps one character at a time, but a small kana modifies its neighbour.
const PALATAL_DIGRAPH = /([しちじシチジ])([ゃゅょャュョ])/g;
const DIGRAPH = /([きにひみりぎびぴキニヒミリギビピ])([ゃゅょャュョ])/g;
const DOUBLED_CONSONANT = /[っッ]([ぁ-ヺ])/g;

function romanizeSmallKana(text: string): string {
  return text
    .replace(DOUBLED_CONSONANT, (_, kana: string) => anyAscii(kana).charAt(0) + kana)
    .replace(
      PALATAL_DIGRAPH,
      (_, kana: string, small: string) => anyAscii(kana).slice(0, -1) + anyAscii(small).slice(-1),
    )
    .replace(
      DIGRAPH,
      (_, kana: string, small: string) => anyAscii(kana).slice(0, -1) + anyAscii(small),
    );
}

/** Reduces text in any script to lower-case ASCII letters and digits. */
export function transliterateText(text: string): string {
  if (ASCII_WORD.test(text)) return text.toLowerCase();
  // NFKC composes accents and voicing marks, and narrows full-width forms.
  const letters = text.replace(NON_WORD_CHARACTERS, '').normalize('NFKC');
  return anyAscii(romanizeSmallKana(letters))
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}
