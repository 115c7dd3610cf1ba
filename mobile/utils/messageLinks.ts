import { dialString } from '@voicemail/contract';
import { find } from 'linkifyjs';

export interface TextPiece {
  text: string;
  /** Only ever http, https, mailto or tel. */
  href?: string;
}

interface Link {
  start: number;
  end: number;
  href: string;
}

// linkifyjs finds no phone numbers, and libphonenumber's tables are too heavy
// for a thread. The first group keeps it out of longer numbers and codes.
const US_PHONE =
  /(^|[^\w+$#/@-])((?:\+?1[ .-]?)?(?:\(([2-9]\d\d)\)|([2-9]\d\d))[ .-]?([2-9]\d\d)[ .-]?(\d{4})(?:,? ?(?:x|ext\.?|extension) ?(\d{1,10}))?)(?![\w@]|-\d)/gi;

function findAddresses(text: string): Link[] {
  return find(text, { defaultProtocol: 'https' })
    .map(link =>
      link.type === 'email' ? { ...link, href: mailTo(link.value) } : link
    )
    .filter(({ href }) => /^(https?:\/\/|mailto:)/i.test(href));
}

/** An address may hold `?`, `#` or `%`, which a URL would read as syntax. */
function mailTo(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}

function findPhoneNumbers(text: string): Link[] {
  return [...text.matchAll(US_PHONE)].map(match => {
    const [whole, before = '', , inBrackets, area, exchange, line, extension] =
      match;
    const number = `+1${inBrackets ?? area}${exchange}${line}`;
    return {
      start: match.index + before.length,
      end: match.index + whole.length,
      href: `tel:${dialString(number, extension)}`,
    };
  });
}

/** The pieces, joined, are the text as it was written. */
export function splitLinks(text: string): TextPiece[] {
  const links = [...findAddresses(text), ...findPhoneNumbers(text)];
  const pieces: TextPiece[] = [];
  let done = 0;
  for (const { start, end, href } of links.sort((a, b) => a.start - b.start)) {
    if (start < done) continue;
    pieces.push(
      { text: text.slice(done, start) },
      { text: text.slice(start, end), href }
    );
    done = end;
  }
  return [...pieces, { text: text.slice(done) }].filter(piece => piece.text);
}
