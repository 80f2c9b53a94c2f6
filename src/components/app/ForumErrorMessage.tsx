import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BYTES_PER_MEGABYTE,
  FORUM_TIMEOUT_MS,
  MAX_FORUM_RESPONSE_BYTES,
} from '../../constants/limits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClientIdSource } from '../../hooks/useClientIdSource';
import { getErrorMessageName, type ErrorSubject } from '../../localization/getErrorMessageName';
import type { ForumErrorKind } from '../../services/forum/ForumError';
import type { IconName } from '../../types/action';
import { StatusMessage, type MessagePlacement } from '../ui/StatusMessage';

interface ForumErrorMessageProps {
  kind: ForumErrorKind;
  subject?: ErrorSubject;
  onRetry: () => void;
  placement?: MessagePlacement;
}

const ERROR_ICONS: Record<ReturnType<typeof getErrorMessageName>, IconName> = {
  offline: 'wifi-off',
  timeout: 'clock-alert-outline',
  busy: 'timer-sand',
  unavailable: 'lock-outline',
  postUnavailable: 'file-hidden',
  accessRefused: 'key-outline',
  tooLarge: 'file-alert-outline',
  serverError: 'cloud-alert-outline',
};

export function ForumErrorMessage({
  kind,
  subject = 'community',
  onRetry,
  placement,
}: ForumErrorMessageProps): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  const hasClientId = useClientIdSource() !== 'none';
  const messageName = getErrorMessageName(kind, subject);
  const retryButton = { label: t('common.retry'), onPress: onRetry };
  const accessButton = { label: t('access.title'), onPress: () => pushScreen('RedditAccess') };
  const message =
    kind === 'accessRefused' && hasClientId
      ? t('errors.accessRefused.rejectedMessage')
      : t(`errors.${messageName}.message`, {
          megabytes: MAX_FORUM_RESPONSE_BYTES / BYTES_PER_MEGABYTE,
          seconds: FORUM_TIMEOUT_MS / millisecondsInSecond,
        });

  return (
    <StatusMessage
      icon={ERROR_ICONS[messageName]}
      title={t(`errors.${messageName}.title`)}
      message={message}
      buttons={kind === 'accessRefused' ? [accessButton, retryButton] : [retryButton]}
      placement={placement}
    />
  );
}
