import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyleHook } from '../../hooks/useAppTheme';
import { useSaveAction } from '../../hooks/useSaveAction';
import { createBottomHairline } from '../../styles/commonStyles';
import { AVATAR_SIZE } from '../communities/CommunityAvatar';
import { IconDisc } from '../ui/IconDisc';
import { ListRow } from '../ui/ListRow';

/** A saved post that no longer exists on Reddit. */
export function RemovedPostRow({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const saveAction = useSaveAction(postId);
  return (
    <ListRow
      leading={<IconDisc icon="delete-outline" size={AVATAR_SIZE} color="secondaryText" />}
      label={t('post.removed')}
      labelColor="secondaryText"
      description={t('post.removedMessage')}
      action={saveAction}
      style={styles.row}
    />
  );
}

const useStyles = createStyleHook((theme) => ({
  row: createBottomHairline(theme),
}));
