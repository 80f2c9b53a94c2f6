import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../contexts/SheetContext';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { Post } from '../../types/post';
import { StackHeader } from '../ui/HeaderBar';
import { IconButton } from '../ui/IconButton';
import { PostMenu } from './PostMenu';

function PostButtons({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const saveAction = useSaveAction(post.id);
  return (
    <>
      <IconButton {...saveAction} />
      <IconButton
        icon="dots-horizontal-circle-outline"
        label={t('post.options')}
        onPress={() => openSheet(<PostMenu post={post} />)}
      />
    </>
  );
}

export function PostScreenHeader({
  post,
  children,
}: {
  post: Post | undefined;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StackHeader title={t('post.title')}>
      {children}
      {post && <PostButtons post={post} />}
    </StackHeader>
  );
}
