import { isExcludedKind, type ElementKind } from './classifyElement';
import type { Container, Page, TextBlock } from './parsePage';

/** Labels, dates and menu items are shorter than this, and score almost nothing. */
const LABEL_LENGTH = 25;
/** The part of a section's score that its parent receives. Below 1, the tightest container wins. */
const NESTING_FACTOR = 0.7;
const CONTENT_FACTOR = 1.3;
/**
 * Applied to a container and its descendants. None is 0, because a class name such as
 * `sidebar-layout` can be on an ancestor of the article.
 */
const KIND_WEIGHTS: Record<ElementKind, number> = {
  content: 1,
  neutral: 1,
  boilerplate: 0.3,
  discussion: 0.01,
};
/** How many levels above the best container the other parts of a split article can branch off. */
const MAX_PART_DISTANCE = 3;

/** Elements that structure running text, as opposed to the page. */
const TEXT_TAGS = new Set('blockquote dd dl dt li ol p pre table tr ul'.split(' '));

type Scores = Map<Container | null, number>;

function scoreBlock({ text, linkDensity }: TextBlock): number {
  const plainFraction = 1 - linkDensity;
  return Math.max(1, text.length * plainFraction - LABEL_LENGTH) * plainFraction;
}

function countBlocks({ startIndex, endIndex }: Container): number {
  return endIndex - startIndex;
}

/** True when `container` groups several blocks, and its parent has others besides. */
function isSection(container: Container): boolean {
  const blockCount = countBlocks(container);
  const isOnlyChild = container.parent !== null && countBlocks(container.parent) === blockCount;
  return blockCount > 1 && !isOnlyChild && !TEXT_TAGS.has(container.tagName);
}

/** Scores each container by the prose in it, apart from that in boilerplate descendants. */
function scoreContainers({ blocks, containers }: Page): Scores {
  const scores: Scores = new Map();
  function addScore(container: Container | null, score: number): void {
    scores.set(container, (scores.get(container) ?? 0) + score);
  }

  for (const block of blocks) addScore(block.container, scoreBlock(block));
  for (const container of containers) {
    if (isExcludedKind(container.kind)) continue;
    const score = scores.get(container) ?? 0;
    addScore(container.parent, isSection(container) ? score * NESTING_FACTOR : score);
  }
  return scores;
}

/** Returns the ancestors of `<main>` and `<h1>`, whose class names describe the page layout. */
function findLayoutContainers(containers: Container[]): Set<Container | null> {
  const layoutContainers = new Set<Container | null>();
  for (const container of containers) {
    const isLandmark = container.tagName === 'main' || container.tagName === 'h1';
    if (isLandmark || layoutContainers.has(container)) layoutContainers.add(container.parent);
  }
  return layoutContainers;
}

function findBestContainer(containers: Container[], scores: Scores): Container | null {
  const layoutContainers = findLayoutContainers(containers);
  const weights: Scores = new Map();
  let bestContainer = null;
  let bestScore = 0;
  for (const container of [...containers].reverse()) {
    const ownWeight = layoutContainers.has(container) ? 1 : KIND_WEIGHTS[container.kind];
    const weight = (weights.get(container.parent) ?? 1) * ownWeight;
    weights.set(container, weight);
    if (TEXT_TAGS.has(container.tagName)) continue;

    const isArticleBody = container.kind === 'content' && countBlocks(container) > 1;
    const score = (scores.get(container) ?? 0) * weight * (isArticleBody ? CONTENT_FACTOR : 1);
    // On a tie, the descendant replaces its ancestor.
    if (score > 0 && score >= bestScore) {
      bestContainer = container;
      bestScore = score;
    }
  }
  return bestContainer;
}

/** Returns the ancestor in which other parts of the article can be. It ends at an `<article>`. */
function findPartScope(container: Container): Container {
  let scope = container;
  for (let distance = 0; distance < MAX_PART_DISTANCE; distance++) {
    if (scope.tagName === 'article' || !scope.parent) break;
    scope = scope.parent;
  }
  return scope;
}

function hasSameMarkup(first: Container, second: Container): boolean {
  return (
    first.tagName === second.tagName &&
    first.kind === second.kind &&
    first.className === second.className &&
    first.parent?.kind === second.parent?.kind &&
    first.parent?.className === second.parent?.className
  );
}

/**
 * Returns the container with the most prose. When advertisements or images split the article into
 * nearby containers with the same markup, returns all of those.
 */
export function findArticleContainers(page: Page): Container[] {
  const scores = scoreContainers(page);
  const bestContainer = findBestContainer(page.containers, scores);
  if (!bestContainer) return [];
  const hasDistinctMarkup = bestContainer.className !== '' || bestContainer.tagName === 'section';
  if (!hasDistinctMarkup) return [bestContainer];

  const scope = findPartScope(bestContainer);
  const otherParts = page.containers.filter(
    (container) =>
      container !== bestContainer &&
      hasSameMarkup(container, bestContainer) &&
      container.startIndex >= scope.startIndex &&
      container.endIndex <= scope.endIndex &&
      (scores.get(container) ?? 0) / countBlocks(container) > LABEL_LENGTH,
  );
  return [bestContainer, ...otherParts];
}
