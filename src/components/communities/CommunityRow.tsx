import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatMemberCount } from '../../localization/format';
import type { Community } from '../../types/community';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { CommunityAvatar } from './CommunityAvatar';

export interface CommunityRowProps {
  displayName: string;
  /** Undefined until the details have loaded. */
  community: Community | undefined;
}

/** Opens the community. */
export function CommunityRow({
  displayName,
  community,
  ...rowProps
}: CommunityRowProps & Partial<ListRowProps>): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  return (
    <ListRow
      leading={<CommunityAvatar name={displayName} iconUrl={community?.iconUrl} size={40} />}
      label={displayName}
      description={community?.memberCount ? formatMemberCount(t, community.memberCount) : undefined}
      onPress={() => pushScreen('Community', { name: displayName })}
      {...rowProps}
    />
  );
}
