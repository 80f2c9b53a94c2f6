export type Attributes = Partial<Record<string, string>>;

/** What the markup of an element says about its text. */
export type ElementKind = 'content' | 'neutral' | 'boilerplate' | 'discussion';

export const HEADING_TAGS = new Set(['h1', 'h2', 'h3', 'h4', 'h5', 'h6']);

const BOILERPLATE_TAGS = new Set([
  'aside',
  'dialog',
  'figcaption',
  'footer',
  'header',
  'menu',
  'nav',
  'address',
]);

const BOILERPLATE_ROLES = new Set([
  'alert',
  'alertdialog',
  'banner',
  'complementary',
  'contentinfo',
  'dialog',
  'menu',
  'navigation',
  'search',
  'toolbar',
]);

/** Words of a class name, ID or microdata property, in the singular. */
const BOILERPLATE_WORDS = new Set(
  Object.values({
    navigation:
      'nav navbar navigation menu breadcrumb pagination pager sidebar footer masthead toolbar toc',
    metadata:
      'byline author bio date dateline timestamp meta metadata tag copyright disclaimer disclosure',
    media: 'caption credit gallery slideshow carousel',
    discussion: 'comment reply respond disqus',
    sharing: 'share sharing social follow',
    recommendation: 'related recommended recommendation trending popular teaser recirc',
    promotion:
      'ad advert advertisement advertising sponsor sponsored promo banner cta newsletter signup subscribe subscription donate donation',
    overlay: 'modal popup tooltip cookie consent gdpr login',
  }).flatMap((words) => words.split(' ')),
);

const DISCUSSION_NAME_PATTERN = /(?:^|\s)comments?[-_]?(?:area|container|list|section)?(?:\s|$)/i;
const CONTENT_NAME_PATTERN = /(?:article|entry|post|story)[-_]*(?:body|content|text)/i;
/** Names of a state or a taxonomy term, such as `has-sidebar` and `tag-cookies`. */
const MODIFIER_NAME_PATTERN =
  /(?:^|\s)(?:tag|category)-\S+|(?:^|[\s_-])(?:has|no|with|without)[-_]\S+/g;
const WORD_PATTERN = /[A-Z]?[a-z]+|[A-Z]+(?![a-z])/g;
const ANNOTATION_CLASS_PATTERN = /caption|credit|footnote|^reference$/i;
const HIDDEN_STYLE_PATTERN = /display:\s*none|visibility:\s*hidden/i;
const HIDDEN_CLASS_PATTERN = /sr-only|screen-?reader|visually-?hidden/i;

function isHiddenElement(attributes: Attributes): boolean {
  return (
    attributes.hidden !== undefined ||
    (attributes.style !== undefined && HIDDEN_STYLE_PATTERN.test(attributes.style)) ||
    (attributes.class !== undefined && HIDDEN_CLASS_PATTERN.test(attributes.class))
  );
}

/**
 * True for inline text that is not part of a sentence. The test is narrower than `classifyElement`,
 * because an inline "author" or "date" is often in the middle of a paragraph.
 */
export function isInlineBoilerplate(tagName: string, attributes: Attributes): boolean {
  if (tagName !== 'span' && tagName !== 'sup') return false;
  return isHiddenElement(attributes) || ANNOTATION_CLASS_PATTERN.test(attributes.class ?? '');
}

function isBoilerplateWord(word: string): boolean {
  const singularWord = word.endsWith('s') ? word.slice(0, -1) : word;
  return BOILERPLATE_WORDS.has(singularWord.toLowerCase());
}

export function classifyElement(tagName: string, attributes: Attributes): ElementKind {
  const { class: className = '', itemprop = '', role = '' } = attributes;
  if (BOILERPLATE_TAGS.has(tagName) || BOILERPLATE_ROLES.has(role) || isHiddenElement(attributes)) {
    return 'boilerplate';
  }
  if (itemprop.includes('articleBody')) return 'content';

  // The ID of a heading is a slug of its text.
  const id = HEADING_TAGS.has(tagName) ? '' : (attributes.id ?? '');
  const names = `${className} ${id} ${itemprop}`.replace(MODIFIER_NAME_PATTERN, '');
  if (names.match(WORD_PATTERN)?.some(isBoilerplateWord)) {
    return DISCUSSION_NAME_PATTERN.test(names) ? 'discussion' : 'boilerplate';
  }
  return CONTENT_NAME_PATTERN.test(names) ? 'content' : 'neutral';
}

export function isExcludedKind(kind: ElementKind): boolean {
  return kind === 'boilerplate' || kind === 'discussion';
}
