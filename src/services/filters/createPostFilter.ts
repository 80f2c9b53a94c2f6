import { decodeHTML } from 'entities/decode';
import type { MuteKind, MuteRule } from '../../types/envelope';
import type { Post } from '../../types/post';
import { createKeywordMatcher } from './createKeywordMatcher';

/** A backslash before ASCII punctuation. */
const MARKDOWN_ESCAPE_PATTERN = /\\([!-/:-@[-`{-~])/g;
const HTML_TAG_PATTERN = /<[^>]*>/g;

function getRuleValues(rules: MuteRule[], kind: MuteKind): string[] {
  return rules.filter((rule) => rule.kind === kind).map((rule) => rule.value.toLowerCase());
}

function hasDomainOrParent(domains: Set<string>, domain: string): boolean {
  if (domains.has(domain)) return true;
  const dotIndex = domain.indexOf('.');
  return dotIndex !== -1 && hasDomainOrParent(domains, domain.slice(dotIndex + 1));
}

/** Returns the self-text without emphasis marks, link targets and escapes. */
function getRenderedSelfText({ selfText, selfTextHtml }: Post): string {
  return selfTextHtml
    ? decodeHTML(selfTextHtml.replace(HTML_TAG_PATTERN, ''))
    : selfText.replace(MARKDOWN_ESCAPE_PATTERN, '$1');
}

/** Returns a predicate that is true for a post that none of `rules` hides. */
export function createPostFilter(rules: MuteRule[]): (post: Post) => boolean {
  const mutedAuthors = new Set(getRuleValues(rules, 'author'));
  const mutedDomains = new Set(getRuleValues(rules, 'domain'));
  const hasKeyword = createKeywordMatcher(getRuleValues(rules, 'keyword'));

  function hasMutedAuthorOrTitle({ author, title }: Pick<Post, 'author' | 'title'>): boolean {
    return mutedAuthors.has(author.toLowerCase()) || hasKeyword(title);
  }

  return (post) => {
    const isMuted =
      hasDomainOrParent(mutedDomains, post.domain.toLowerCase()) ||
      hasMutedAuthorOrTitle(post) ||
      (post.crosspostSource !== null && hasMutedAuthorOrTitle(post.crosspostSource)) ||
      hasKeyword(post.selfText, () => getRenderedSelfText(post));
    return !isMuted;
  };
}
