const COMMON_SUFFIX = '(?:com|net|org|edu|gov|cn|co|io|uk|hk|tw|sg|au|ca|de|fr|jp|ai|info|biz)';
/** Recognition often reads the at sign as one of these symbols. */
const AT_SIGN_PATTERN = /\s*@\s*|\s*[©®](?=[a-z0-9-]+\.[a-z]{2})/g;
/** A label whose dot or dash would otherwise be read as part of the address. */
const DOTTED_LABEL_PATTERN =
  /\b(?:E|Mail)\s?\.\s+|\b(?:E-?[Mm]ail|E-?MAIL|e-mail) ?[.-]|\bemail ?\. /g;
/** Not `\w`, which includes the separator `_` and would make backtracking exponential. */
const SPACED_LOCAL_PART_PATTERN = /[a-z0-9+'-]+(?: ?[._] ?[a-z0-9+'-]+)*@/gi;
const SPACED_DOMAIN_PATTERN = /@[a-z0-9-]+(?:\.[a-z0-9-]+| \. ?[a-z0-9-]+)*/gi;
const DETACHED_SUFFIX_PATTERN = new RegExp(
  `(@[a-z0-9.-]*[a-z0-9])(?:[.,。] ?| )(${COMMON_SUFFIX})(?![a-z0-9@:-])`,
  'gi',
);
const DETACHED_LABEL_PATTERN = /(@[a-z0-9-]+)\. (?=[a-z0-9])/gi;
const EMAIL_PATTERN = /[a-z0-9][\w.+'-]*@(?:[a-z0-9-]+\.)+[a-z]{2,}/gi;
const WEBSITE_PATTERN = new RegExp(
  `(?:https?://|www ?\\. ?)[\\w./-]+|\\b[a-z][a-z0-9.-]+\\.${COMMON_SUFFIX}\\b[\\w./-]*`,
  'gi',
);
const GENERIC_DOMAIN_LABEL_PATTERN = new RegExp(
  `^(?:${COMMON_SUFFIX}|https?|www|mail|gmail|outlook|hotmail|yahoo|icloud|foxmail|sina|qq|\\d+)$`,
);

export interface InternetAddresses {
  emails: string[];
  /** The parts of email and website domains that can spell an organization's name. */
  domainLabels: string[];
  /** The line with a separator in place of each address. */
  remainingText: string;
}

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

/** Undoes the spaces and misread punctuation that recognition leaves in an email address. */
function repairEmails(text: string): string {
  return (
    text
      .replace(DOTTED_LABEL_PATTERN, 'E: ')
      .replace(AT_SIGN_PATTERN, '@')
      .replace(SPACED_LOCAL_PART_PATTERN, removeSpaces)
      .replace(DETACHED_LABEL_PATTERN, '$1.')
      .replace(SPACED_DOMAIN_PATTERN, removeSpaces)
      // Twice, for two-part suffixes such as `com.cn`.
      .replace(DETACHED_SUFFIX_PATTERN, '$1.$2')
      .replace(DETACHED_SUFFIX_PATTERN, '$1.$2')
  );
}

function getDomainLabels(address: string): string[] {
  const host = address.replace(/^.*(?:@|\/\/)/, '').replace(/\/.*/, '');
  return removeSpaces(host.toLowerCase())
    .split('.')
    .slice(0, -1)
    .filter((label) => !GENERIC_DOMAIN_LABEL_PATTERN.test(label))
    .map((label) => label.replace(/-/g, ''));
}

export function extractInternetAddresses(text: string): InternetAddresses {
  const repairedText = repairEmails(text);
  const emails = repairedText.match(EMAIL_PATTERN) ?? [];
  const textWithoutEmails = repairedText.replace(EMAIL_PATTERN, '|');
  const websites = textWithoutEmails.match(WEBSITE_PATTERN) ?? [];
  return {
    emails: emails.map((email) => email.toLowerCase()),
    domainLabels: [...emails, ...websites].flatMap(getDomainLabels),
    remainingText: textWithoutEmails.replace(WEBSITE_PATTERN, '|'),
  };
}
