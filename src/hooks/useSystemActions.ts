import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { removeTrackingParameters } from '../services/forum/shareUrls';
import type { SharedFile } from '../types/services';

interface SystemActions {
  shareUrl: (url: string) => void;
  shareFile: (file: SharedFile) => void;
  openExternally: (url: string) => void;
  copyText: (text: string) => void;
  saveImage: (url: string) => Promise<void>;
}

/** Calls the system's services, and reports each outcome that the system does not show. */
export function useSystemActions(): SystemActions {
  const { t } = useTranslation();
  const { shareSheet, systemLinks, clipboard, photoLibrary } = useServices();
  const showToast = useShowToast();
  const reportShareFailure = (): void => showToast(t('common.shareFailed'));
  const reportLinkFailure = (): void => showToast(t('browser.unsupportedLink'));

  return {
    shareUrl: (url) =>
      void shareSheet.shareUrl(removeTrackingParameters(url)).catch(reportShareFailure),
    shareFile: (file) => void shareSheet.shareFile(file).catch(reportShareFailure),
    openExternally: (url) => void systemLinks.openUrl(url).catch(reportLinkFailure),

    copyText(text) {
      clipboard.setText(text);
      showToast(t('common.copied'));
    },

    async saveImage(url) {
      try {
        if ((await photoLibrary.saveImage(url)) === 'saved')
          return showToast(t('media.imageSaved'));
        showToast(t('media.saveDenied'), {
          label: t('media.openSettings'),
          onPress: () => void systemLinks.openAppSettings().catch(reportLinkFailure),
        });
      } catch {
        showToast(t('media.saveFailed'));
      }
    },
  };
}
