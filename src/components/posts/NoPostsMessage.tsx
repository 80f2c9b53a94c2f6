import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusMessage, type MessagePlacement } from '../ui/StatusMessage';

export function NoPostsMessage({
  onRefresh,
  placement,
}: {
  onRefresh: () => void;
  placement?: MessagePlacement;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="weather-night"
      title={t('feed.noPostsTitle')}
      message={t('feed.noPostsMessage')}
      buttons={[{ label: t('common.refresh'), onPress: onRefresh }]}
      placement={placement}
    />
  );
}
