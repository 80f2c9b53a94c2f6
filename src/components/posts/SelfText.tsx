import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConcealment } from '../../hooks/useConcealment';
import { parseRichText } from '../../services/richText/parseRichText';
import type { Post } from '../../types/post';
import { describeRichText } from '../richText/describeRichText';
import { RichText } from '../richText/RichText';
import { useRichTextControls } from '../richText/useRichTextControls';
import { getAccessibilityActionProps } from '../ui/getAccessibilityActionProps';
import { PillButton } from '../ui/PillButton';

/** The text of a post. Each block is one element for screen readers. */
export function SelfText({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const controls = useRichTextControls(post, post.fullname);
  const { concealment, revealContent } = useConcealment(post);
  const blocks = useMemo(
    () => parseRichText(post.selfTextHtml, post.inlineMedia),
    [post.selfTextHtml, post.inlineMedia],
  );

  if (concealment && (blocks.length > 0 || post.poll)) {
    return (
      <PillButton
        variant="tinted"
        icon="eye-off-outline"
        label={t(`post.reveal.${concealment}`)}
        onPress={revealContent}
        style={styles.revealButton}
      />
    );
  }

  return blocks.map((block, index) => {
    const { text, actions } = describeRichText(t, [block], controls);
    const isText = block.type !== 'media' && block.type !== 'rule';
    return (
      <View
        key={index}
        {...(isText && {
          accessible: true,
          'aria-label': text,
          ...getAccessibilityActionProps(actions),
        })}
      >
        <RichText blocks={[block]} variant="longText" controls={controls} />
      </View>
    );
  });
}

const styles = StyleSheet.create({ revealButton: { alignSelf: 'flex-start' } });
