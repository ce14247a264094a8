// Two strings of equal length, written by dev/scripts/generateSimplifiedForms.ts.
import table from './simplifiedForms.generated.json';

const simplifiedByCharacter = new Map<string, string>();
for (let index = 0; index < table.traditional.length; index++) {
  simplifiedByCharacter.set(table.traditional.charAt(index), table.simplified.charAt(index));
}

/** Replaces each traditional character with its simplified form. The length does not change. */
export function toSimplified(text: string): string {
  let simplified = '';
  for (let index = 0; index < text.length; index++) {
    const character = text.charAt(index);
    simplified += simplifiedByCharacter.get(character) ?? character;
  }
  return simplified;
}

/** The simplified form of `character`, then its traditional forms: 张張 for either of the two. */
export function getCharacterForms(character: string): string {
  const simplified = toSimplified(character);
  let forms = simplified;
  let index = table.simplified.indexOf(simplified);
  while (index !== -1) {
    forms += table.traditional.charAt(index);
    index = table.simplified.indexOf(simplified, index + 1);
  }
  return forms;
}
