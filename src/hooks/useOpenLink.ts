import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../contexts/ToastContext';
import { getImageType } from '../services/forum/getImageType';
import { parseRedditUrl, type RedditLink } from '../services/forum/parseRedditUrl';
import { resolveShareLink } from '../store/forumThunks';
import { parseWebUrl } from '../utils/url';
import { useAppDispatch } from './storeHooks';
import { useAppNavigation } from './useAppNavigation';
import { isForumMediaUrl } from '../services/forum/isForumMediaUrl';

/** Returns a function that opens a URL in its native screen, or else in the in-app browser. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { pushScreen } = useAppNavigation();

  return useCallback(
    (url) => {
      function openRedditLink(link: RedditLink): void {
        if (link.kind === 'community') pushScreen('Community', { name: link.name });
        else if (link.kind === 'share') pushScreen('Browser', { url: link.url });
        else pushScreen('Post', { postId: link.postId, commentId: link.commentId });
      }

      const link = parseRedditUrl(url);
      const imageType = isForumMediaUrl(url) ? getImageType(url) : null;
      if (link?.kind === 'share') {
        showToast(t('browser.openingLink'));
        void dispatch(resolveShareLink(link.url)).then((target) => openRedditLink(target ?? link));
      } else if (link) {
        openRedditLink(link);
      } else if (imageType) {
        pushScreen('MediaViewer', {
          items: [{ type: imageType, url, width: 0, height: 0, previews: [] }],
        });
      } else if (parseWebUrl(url)) {
        pushScreen('Browser', { url });
      } else {
        showToast(t('browser.unsupportedLink'));
      }
    },
    [dispatch, pushScreen, showToast, t],
  );
}
