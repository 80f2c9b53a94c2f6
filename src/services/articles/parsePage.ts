import { decodeHTML } from 'entities/decode';
import { Parser, type Handler } from 'htmlparser2';
import { collapseWhitespace } from '../../utils/text';
import {
  classifyElement,
  HEADING_TAGS,
  isInlineBoilerplate,
  type Attributes,
  type ElementKind,
} from './classifyElement';

/** A block-level element that contains text. */
export interface Container {
  tagName: string;
  className: string;
  kind: ElementKind;
  parent: Container | null;
  /** The container and its descendants hold `blocks.slice(startIndex, endIndex)`. */
  startIndex: number;
  endIndex: number;
}

/** The text between two block-level tags or line breaks. */
export interface TextBlock {
  text: string;
  /** The fraction of `text` that is inside links, from 0 to 1. */
  linkDensity: number;
  /** True when an image lies between the previous text and this text. */
  followsImage: boolean;
  container: Container;
}

export interface Page {
  /** In document order. */
  blocks: TextBlock[];
  /** Every container precedes its parent. */
  containers: Container[];
  documentTitle: string;
  openGraphTitle: string;
  /** True when the JSON-LD data has `isAccessibleForFree: false`. */
  isMarkedAsPaid: boolean;
}

interface OpenElement {
  attributes: Attributes;
  isSkipped: boolean;
  isLink: boolean;
  isPreformatted: boolean;
  /** The element's own container when `isBlock` is true, otherwise that of an ancestor. */
  container: Container;
  isBlock: boolean;
}

const BLOCK_TAGS = new Set(
  `address article aside blockquote caption center dd details dialog div dl dt fieldset figcaption
  figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr li main menu nav ol p pre section summary
  table td th tr ul`.split(/\s+/),
);
const SKIPPED_TAGS = new Set(
  `annotation audio button canvas datalist iframe noembed noframes noscript object rp rt script
  select style svg template textarea title video`.split(/\s+/),
);

const PAID_FLAG_PATTERN = /"isAccessibleForFree"\s*:\s*"?false/i;

function normaliseText(rawText: string): string {
  return collapseWhitespace(decodeHTML(rawText).replaceAll('\u200b', '').trim());
}

/** False for a named anchor and for the permalink that wraps the text of a heading. */
function isOutgoingLink({ href }: Attributes, container: Container): boolean {
  return href !== undefined && !(href.startsWith('#') && HEADING_TAGS.has(container.tagName));
}

class PageHandler implements Partial<Handler> {
  readonly page: Page = {
    blocks: [],
    containers: [],
    documentTitle: '',
    openGraphTitle: '',
    isMarkedAsPaid: false,
  };
  private readonly ancestors: OpenElement[] = [];
  private element: OpenElement = {
    attributes: {},
    isSkipped: false,
    isLink: false,
    isPreformatted: false,
    isBlock: true,
    container: this.createContainer('html', {}, null),
  };
  private blockText = '';
  private linkText = '';
  private skippedText = '';
  private followsImage = false;

  onopentag(tagName: string, attributes: Attributes): void {
    const parent = this.element;
    this.ancestors.push(parent);
    if (parent.isSkipped) return;

    if (tagName === 'meta' && attributes.property === 'og:title') {
      this.page.openGraphTitle ||= normaliseText(attributes.content ?? '');
    }
    const isBlock = BLOCK_TAGS.has(tagName);
    if (isBlock || tagName === 'br') this.endBlock();
    if (tagName === 'img' && this.blockText === '') this.followsImage = true;
    this.element = {
      attributes,
      isBlock,
      isSkipped: SKIPPED_TAGS.has(tagName) || isInlineBoilerplate(tagName, attributes),
      isLink: parent.isLink || (tagName === 'a' && isOutgoingLink(attributes, parent.container)),
      isPreformatted: parent.isPreformatted || tagName === 'pre',
      container: isBlock
        ? this.createContainer(tagName, attributes, parent.container)
        : parent.container,
    };
  }

  ontext(rawText: string): void {
    if (this.element.isSkipped) {
      this.skippedText += rawText;
      return;
    }
    if (this.blockText === '' && rawText.trim() === '') return;
    this.blockText += rawText;
    if (this.element.isLink) this.linkText += rawText;
  }

  onclosetag(tagName: string): void {
    const parent = this.ancestors.pop();
    if (!parent || parent.isSkipped) return;

    if (tagName === 'title') this.page.documentTitle ||= normaliseText(this.skippedText);
    if (this.element.attributes.type === 'application/ld+json') {
      this.page.isMarkedAsPaid ||= PAID_FLAG_PATTERN.test(this.skippedText);
    }
    if (this.element.isBlock) this.endContainer();
    this.skippedText = '';
    this.element = parent;
  }

  onend(): void {
    this.endContainer();
  }

  private createContainer(
    tagName: string,
    attributes: Attributes,
    parent: Container | null,
  ): Container {
    const startIndex = this.page.blocks.length;
    const className = attributes.class ?? '';
    return { tagName, className, kind: 'neutral', parent, startIndex, endIndex: startIndex };
  }

  private endBlock(): void {
    const { blockText, linkText, followsImage } = this;
    if (blockText === '') return;
    this.blockText = '';
    this.linkText = '';

    const { container, isPreformatted } = this.element;
    const text = isPreformatted ? decodeHTML(blockText).trim() : normaliseText(blockText);
    if (text === '') return;
    const linkDensity = linkText === '' ? 0 : normaliseText(linkText).length / text.length;
    this.page.blocks.push({ text, linkDensity, followsImage, container });
    this.followsImage = false;
  }

  private endContainer(): void {
    this.endBlock();
    const { container, attributes } = this.element;
    container.endIndex = this.page.blocks.length;
    if (container.endIndex === container.startIndex) return;
    // Classification is the costliest step, so it waits until the element is known to have text.
    container.kind = classifyElement(container.tagName, attributes);
    this.page.containers.push(container);
  }
}

/** Reduces `html` to its text blocks in one pass, without a DOM or recursion. */
export function parsePage(html: string): Page {
  const handler = new PageHandler();
  // Without entity decoding, the tokenizer skips text and attribute values with `indexOf`.
  new Parser(handler, { decodeEntities: false, detachStrings: false }).end(html);
  return handler.page;
}
