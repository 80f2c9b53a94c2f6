import { foldText } from './foldText';
import { isWholeWordMatch } from './isWholeWordMatch';
import { findTokenEnd, getToken } from './tokens';

interface TrieNode {
  isKeywordEnd: boolean;
  childByToken: Map<string, TrieNode>;
}

function createTrieNode(): TrieNode {
  return { isKeywordEnd: false, childByToken: new Map() };
}

function insertKeyword(root: TrieNode, keyword: string): void {
  let node = root;
  let index = 0;
  while (index < keyword.length) {
    const endIndex = findTokenEnd(keyword, index);
    const token = getToken(keyword, index, endIndex);
    const child = node.childByToken.get(token) ?? createTrieNode();
    node.childByToken.set(token, child);
    node = child;
    index = endIndex;
  }
  node.isKeywordEnd = true;
}

function hasKeywordAt(root: TrieNode, text: string, startIndex: number): boolean {
  let node: TrieNode | undefined = root;
  let index = startIndex;
  while (node && index < text.length) {
    const endIndex = findTokenEnd(text, index);
    node = node.childByToken.get(getToken(text, index, endIndex));
    if (node?.isKeywordEnd && isWholeWordMatch(text, startIndex, endIndex)) return true;
    index = endIndex;
  }
  return false;
}

function containsKeyword(root: TrieNode, text: string): boolean {
  const firstTokens = root.childByToken;
  let index = 0;
  while (index < text.length) {
    const endIndex = findTokenEnd(text, index);
    if (firstTokens.has(text.slice(index, endIndex)) && hasKeywordAt(root, text, index))
      return true;
    // No keyword starts with whitespace, so the space after a token needs no look-up.
    index = text[endIndex] === ' ' ? endIndex + 1 : endIndex;
  }
  return false;
}

/**
 * Returns a predicate that is true when a text contains one of `keywords` as whole words.
 * The keywords form a trie of tokens, so the cost of a scan does not depend on their count.
 */
export function createKeywordMatcher(keywords: readonly string[]): (text: string) => boolean {
  if (keywords.length === 0) return () => false;
  const root = createTrieNode();
  for (const keyword of keywords) insertKeyword(root, foldText(keyword).trim());
  return (text) => text !== '' && containsKeyword(root, foldText(text));
}
