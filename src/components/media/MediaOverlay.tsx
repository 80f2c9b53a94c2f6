import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSaveAction } from '../../hooks/useSaveAction';
import { mediaColors } from '../../styles/palette';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import type { Action } from '../../types/action';
import { AppText } from '../ui/AppText';
import { getAccessibilityActionProps } from '../ui/getAccessibilityActionProps';
import { IconButton } from '../ui/IconButton';

interface MediaOverlayProps extends PropsWithChildren {
  postId: string | undefined;
  pageIndex: number;
  pageCount: number;
  onPageStep: (step: 1 | -1) => void;
}

const GRADIENT_COLORS = ['#00000000', '#000000BF', '#000000F2'] as const;
const GRADIENT_LOCATIONS = [0, 0.25, 1] as const;

function OverlayButton(action: Action): ReactNode {
  return <IconButton {...action} color="onMedia" feedback="fade" style={styles.button} />;
}

function SavePostButton({ postId }: { postId: string }): ReactNode {
  return <OverlayButton {...useSaveAction(postId)} />;
}

/** The viewer's top buttons, and `children` over a gradient at the bottom. */
export function MediaOverlay({
  postId,
  pageIndex,
  pageCount,
  onPageStep,
  children,
}: MediaOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const pageActions = [
    pageIndex < pageCount - 1 && { label: t('media.next'), onPress: () => onPageStep(1) },
    pageIndex > 0 && { label: t('media.previous'), onPress: () => onPageStep(-1) },
  ];

  return (
    <>
      <View style={[styles.topBar, { top, left, right }]}>
        <OverlayButton icon="close" label={t('common.close')} onPress={goBack} />
        {pageCount > 1 && (
          <View accessible {...getAccessibilityActionProps(pageActions)} style={styles.pageCount}>
            <AppText variant="smallControl" color="onMedia">
              {t('common.position', { position: pageIndex + 1, total: pageCount })}
            </AppText>
          </View>
        )}
        <View style={styles.buttonSlot}>
          {postId !== undefined && <SavePostButton postId={postId} />}
        </View>
      </View>
      <LinearGradient
        colors={GRADIENT_COLORS}
        locations={GRADIENT_LOCATIONS}
        style={[styles.gradient, { paddingBottom: bottom }]}
      >
        <View style={styles.details}>{children}</View>
      </LinearGradient>
    </>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  button: { backgroundColor: mediaColors.mediaScrim },
  buttonSlot: { width: MIN_TOUCH_SIZE },
  pageCount: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: mediaColors.mediaScrim,
  },
  gradient: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: 48,
  },
  details: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
