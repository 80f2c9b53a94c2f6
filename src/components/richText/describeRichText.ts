import type { TFunction } from 'i18next';
import { convertToPlainText } from '../../services/richText/convertToPlainText';
import { getSpanLists, listLeafBlocks } from '../../services/richText/spanLists';
import type { Action } from '../../types/action';
import type { RichTextBlock } from '../../types/richText';
import { getDomain } from '../../utils/url';
import type { RichTextControls } from './RichTextContext';

interface RichTextDescription {
  text: string;
  /** One action for each link and media item, and one for all concealed spoilers. */
  actions: Omit<Action, 'icon'>[];
}

/** Describes `blocks` for a screen reader that reads them as one element. */
export function describeRichText(
  t: TFunction,
  blocks: RichTextBlock[],
  controls: RichTextControls,
): RichTextDescription {
  const spans = getSpanLists(blocks).flat();
  const mediaBlocks = listLeafBlocks(blocks).filter((block) => block.type === 'media');
  const spoilerIds = [...spans, ...mediaBlocks].flatMap(({ spoilerId }) => spoilerId ?? []);

  const linkActions = spans.flatMap(({ text, href, spoilerId }) =>
    href && !controls.isSpoilerConcealed(spoilerId)
      ? {
          label: t('richText.openLink', { text, domain: getDomain(href) }),
          onPress: () => controls.openLink(href),
        }
      : [],
  );
  const mediaActions = mediaBlocks.map(({ item }) => ({
    label: t(`media.open.${item.type}`),
    onPress: () => controls.openMedia(item),
  }));
  const spoilerActions = spoilerIds.some(controls.isSpoilerConcealed)
    ? [{ label: t('richText.revealSpoiler'), onPress: () => controls.revealSpoilers(spoilerIds) }]
    : [];

  return {
    text: convertToPlainText(blocks, {
      revealSpoilers: spoilerIds.filter((spoilerId) => !controls.isSpoilerConcealed(spoilerId)),
      spoilerPlaceholder: t('richText.spoilerPlaceholder'),
    }),
    actions: [...spoilerActions, ...linkActions, ...mediaActions],
  };
}
