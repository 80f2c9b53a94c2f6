import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useSheet } from '../../contexts/SheetContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { useOpenLink } from '../../hooks/useOpenLink';

/** Matches the scheme alone, which only launches the app. */
const LAUNCH_URL_PATTERN = /^[a-z]+:\/*$/i;

/** Opens incoming links, and reports events that no screen owns. Mount it once navigation is ready. */
export function AppEffects(): null {
  const { t } = useTranslation();
  const { systemLinks } = useServices();
  const { closeSheet } = useSheet();
  const openLink = useOpenLink();
  const showToast = useShowToast();
  const storageProblem = useAppSelector((state) => state.session.storageProblem);

  const handleIncomingUrl = useEffectEvent((url: string) => {
    if (LAUNCH_URL_PATTERN.test(url)) return;
    closeSheet();
    openLink(url);
  });
  useEffect(() => systemLinks.subscribe((url) => handleIncomingUrl(url)), [systemLinks]);

  useEffect(() => {
    if (storageProblem) showToast(t(`sync.${storageProblem}.title`));
  }, [storageProblem, showToast, t]);

  return null;
}
