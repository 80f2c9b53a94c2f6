import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/Screen';
import { StatusMessage } from '../ui/StatusMessage';

export function CrashMessage({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusMessage
        icon="alert-circle-outline"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        buttons={[{ label: t('errors.crash.restart'), onPress: () => resetErrorBoundary() }]}
      />
    </Screen>
  );
}
