import type { Page, TextBlock } from './parsePage';

/** Longer text is the article, whatever prompt follows it. */
const MAX_TEASER_LENGTH = 2000;
const MAX_PROMPT_LENGTH = 300;
/** A paywall prompt is at most this many blocks from the end of the teaser. */
const MAX_PROMPT_DISTANCE = 6;
const MAX_CONSENT_NOTICE_LENGTH = 4000;

const PAYWALL_PROMPT_PATTERNS = [
  /\b(?:subscribe|subscription|register|(?:sign|log) ?(?:in|up)|account|trial)\b.{0,40}\bto (?:(?:continue|keep) reading|continue\W*$|(?:read|unlock|access|view) (?:the (?:full|rest)|this))/i,
  /\b(?:to (?:continue|keep) reading|to read (?:the (?:full|rest)|this)|(?:continue|keep) reading with)\b.{0,60}\b(?:subscri|register|(?:sign|log) ?(?:in|up)|account|trial)/i,
  /\bthis (?:article|story|post|content) is\b.{0,30}\b(?:for|to) (?:\w+ ){0,2}(?:subscribers|members)/i,
  /\balready a (?:paid )?(?:subscriber|member)\?/i,
  /\byou(?:['’]ve| have) (?:reached|used|read)\b.{0,40}\b(?:limit|free (?:articles|stories))/i,
  /réservée? aux abonnés|déjà abonné|weiterlesen mit|bereits abonnent|(?:exclusivo|solo) para (?:suscriptores|assinantes)|riservato agli abbonati|会員限定|有料記事/i,
];
const TRUNCATION_PATTERN = /(?:…|\.\.\.)\]?$/;

/** In the first person or the imperative, which an article about cookies is not. */
const CONSENT_REQUEST_PATTERN =
  /\b(?:(?:we|our partners|this (?:web)?site) (?:also )?(?:uses?|store)|wir (?:verwenden|nutzen)|utilisons|utilizamos|usamos|utilizziamo)\b.{0,60}(?:cookie|device)|^(?:accept|reject) all\b/i;
const CONSENT_TOPIC_PATTERN =
  /cookie|consent|privac|personal data|personali[sz]ed|(?:accept|reject) all|datenschutz/i;

function sumLengths(blocks: TextBlock[]): number {
  return blocks.reduce((length, { text }) => length + text.length, 0);
}

function isPaywallPrompt({ text }: TextBlock): boolean {
  return (
    text.length <= MAX_PROMPT_LENGTH &&
    PAYWALL_PROMPT_PATTERNS.some((pattern) => pattern.test(text))
  );
}

function isTeaser(page: Page, articleBlocks: TextBlock[]): boolean {
  const lastBlock = articleBlocks.at(-1);
  if (!lastBlock || sumLengths(articleBlocks) > MAX_TEASER_LENGTH) return false;
  // Many pages that are marked as paid carry their full text, so the flag alone is not enough.
  if (page.isMarkedAsPaid && TRUNCATION_PATTERN.test(lastBlock.text)) return true;

  const lastIndex = page.blocks.indexOf(lastBlock);
  return page.blocks
    .slice(Math.max(0, lastIndex - MAX_PROMPT_DISTANCE), lastIndex + MAX_PROMPT_DISTANCE + 1)
    .some(isPaywallPrompt);
}

function isConsentNotice(articleBlocks: TextBlock[]): boolean {
  const textLength = sumLengths(articleBlocks);
  if (textLength > MAX_CONSENT_NOTICE_LENGTH) return false;
  const consentBlocks = articleBlocks.filter(({ text }) => CONSENT_TOPIC_PATTERN.test(text));
  return (
    sumLengths(consentBlocks) > textLength / 2 &&
    articleBlocks.some(({ text }) => CONSENT_REQUEST_PATTERN.test(text))
  );
}

/** Returns what `articleBlocks` holds in place of an article, or null when it is the article. */
export function detectAccessBarrier(
  page: Page,
  articleBlocks: TextBlock[],
): 'paywall' | 'consent' | null {
  if (isConsentNotice(articleBlocks)) return 'consent';
  return isTeaser(page, articleBlocks) ? 'paywall' : null;
}
