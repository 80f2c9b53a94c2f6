import { getUnixTime } from 'date-fns/getUnixTime';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createEmptyPost } from '../../services/feed/createEmptyPost';
import { commonStyles } from '../../styles/commonStyles';
import { PostRowContent } from '../posts/PostRowContent';

const ignorePress = (): void => undefined;
const OPENERS = { comments: ignorePress, link: ignorePress, media: ignorePress };

/** A post row that describes the settings which it demonstrates. */
export function PostLayoutPreview(): ReactNode {
  const { t } = useTranslation();
  const [createdUtc] = useState(() => getUnixTime(Date.now()));
  const post = useMemo(
    () => ({
      ...createEmptyPost('preview'),
      community: t('app.name'),
      author: t('display.preview'),
      title: t('display.previewTitle'),
      selfTextHtml: t('display.previewText'),
      score: 1280,
      numComments: 64,
      createdUtc,
    }),
    [t, createdUtc],
  );

  return (
    <View aria-hidden style={commonStyles.touchTransparent}>
      <PostRowContent
        post={post}
        isVisited={false}
        openers={OPENERS}
        onOpenCommunity={ignorePress}
        onOpenMenu={ignorePress}
      />
    </View>
  );
}
