import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../contexts/SheetContext';
import { useSetting } from '../../hooks/useSetting';
import { POST_VIEWS, TAP_ACTIONS, type PostView } from '../../types/settings';
import { ChoiceMenu } from '../ui/ChoiceMenu';
import { NavigationRow } from '../ui/ListRow';
import { SectionCard } from '../ui/SectionCard';
import { SwitchRow } from '../ui/SwitchRow';

const VIEW_ICONS = {
  feed: 'home-variant-outline',
  community: 'account-group-outline',
  search: 'magnify',
} as const;
const ACTION_ICONS = {
  comments: 'comment-outline',
  link: 'link-variant',
  media: 'image-outline',
} as const;

export function ReadingSection(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const [isAntisocial, setAntisocial] = useSetting('antisocial');
  const [tapActions, setTapActions] = useSetting('tapAction');

  function openTapActionMenu(view: PostView): void {
    openSheet(
      <ChoiceMenu
        title={t(`settings.tapViews.${view}`)}
        context={t('settings.tapActionNote')}
        icons={ACTION_ICONS}
        values={TAP_ACTIONS}
        selectedValue={tapActions[view]}
        getLabel={(action) => t(`tapActions.${action}`)}
        onSelect={(action) => setTapActions({ ...tapActions, [view]: action })}
      />,
    );
  }

  return (
    <SectionCard title={t('settings.reading')}>
      <SwitchRow
        icon="comment-off-outline"
        label={t('settings.antisocial')}
        description={t('settings.antisocialDescription')}
        isOn={isAntisocial}
        onChange={setAntisocial}
      />
      {POST_VIEWS.map((view) => (
        <NavigationRow
          key={view}
          icon={VIEW_ICONS[view]}
          label={t(`settings.tapViews.${view}`)}
          value={t(`tapActions.${tapActions[view]}`)}
          onPress={() => openTapActionMenu(view)}
        />
      ))}
    </SectionCard>
  );
}
