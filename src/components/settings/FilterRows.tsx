import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSetting';
import { selectMuteRulesOfKind } from '../../store/mutes';
import type { MuteKind } from '../../types/envelope';
import { NavigationRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

export const MUTE_KIND_ICONS = {
  author: 'account-off-outline',
  domain: 'web-off',
  keyword: 'format-strikethrough-variant',
} as const;

export function FilterListRow({ kind }: { kind: MuteKind }): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  const ruleCount = useAppSelector((state) => selectMuteRulesOfKind(state, kind).length);
  return (
    <NavigationRow
      icon={MUTE_KIND_ICONS[kind]}
      label={t(`filters.${kind}.title`)}
      value={String(ruleCount)}
      onPress={() => pushScreen('FilterList', { kind })}
    />
  );
}

export function HideVisitedRow(): ReactNode {
  const { t } = useTranslation();
  const [hideVisited, setHideVisited] = useSetting('hideVisited');
  return (
    <SwitchRow
      icon="eye-off-outline"
      label={t('feed.hideVisited')}
      isOn={hideVisited}
      onChange={setHideVisited}
    />
  );
}
