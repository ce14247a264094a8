import { parseHeader, type Header } from './header';

/** Longer text before a colon is prose or corrupt data, and would be slow to match. */
const MAX_HEADER_LENGTH = 2000;
const HEADER_WITH_QUOTES = /^(?:[^":]|"[^"]*")*(?=:)/;
const MULTILINE_PROPERTY_NAMES = new Set(['NOTE', 'ADR', 'LABEL']);

export interface Property {
  header: Header;
  rawValue: string;
}

/** The returned function caches headers, because a file repeats a few of them on every card. */
export function createPropertyParser(): (lines: readonly string[]) => Property[] {
  const headersByText = new Map<string, Header>();

  function parseProperty(line: string): Property | null {
    const colonIndex = line.indexOf(':');
    if (colonIndex === -1 || colonIndex > MAX_HEADER_LENGTH) return null;
    let headerText = line.slice(0, colonIndex);
    let header = headersByText.get(headerText) ?? null;
    if (!header) {
      // A quoted parameter can contain a colon.
      headerText = HEADER_WITH_QUOTES.exec(line.slice(0, MAX_HEADER_LENGTH))?.[0] ?? headerText;
      header = parseHeader(headerText);
      if (!header) return null;
      if (headerText.length === colonIndex && !hasOpenQuote(headerText)) {
        headersByText.set(headerText, header);
      }
    }
    return { header, rawValue: line.slice(headerText.length + 1) };
  }

  return (lines) => {
    const properties: Property[] = [];
    for (const line of lines) {
      const property = parseProperty(line);
      if (property) properties.push(property);
      else appendUnindentedLine(properties[properties.length - 1], line);
    }
    return properties;
  };
}

function hasOpenQuote(text: string): boolean {
  return text.split('"').length % 2 === 0;
}

/** Some exporters continue a photo or a note on the next line without indenting it. */
function appendUnindentedLine(property: Property | undefined, line: string): void {
  if (!property) return;
  const { name, isBase64, isQuotedPrintable } = property.header;
  if (isBase64 || name === 'PHOTO') property.rawValue += line;
  else if (isQuotedPrintable && line.startsWith('=')) property.rawValue += line.replace(/=$/, '');
  else if (MULTILINE_PROPERTY_NAMES.has(name)) property.rawValue += `\n${line}`;
}
