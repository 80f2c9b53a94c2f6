import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type ShowToast, type ToastAction } from '../../contexts/ToastContext';
import { createStyleHook } from '../../hooks/useAppTheme';
import { commonStyles } from '../../styles/commonStyles';
import { ANIMATION_DURATION_MS, MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 7000;
/** Clears the tab bar, footer bars and floating buttons. */
const BOTTOM_OFFSET = 80;

/** Provides `useShowToast`. A new toast replaces the current one. */
export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; action?: ToastAction } | null>(null);
  const showToast = useCallback<ShowToast>((message, action) => setToast({ message, action }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        {toast && (
          <Animated.View
            role="alert"
            entering={FadeIn.duration(ANIMATION_DURATION_MS)}
            style={[styles.toast, { marginBottom: bottom + BOTTOM_OFFSET }]}
          >
            <AppText color="background" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Touchable feedback="fade" onPress={handleActionPress} style={styles.action}>
                <AppText variant="name" color="inverseAccent">
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </Animated.View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The z-index of a sheet is 999.
  overlay: {
    ...StyleSheet.absoluteFill,
    zIndex: 1000,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  toast: {
    ...commonStyles.row,
    ...commonStyles.floating,
    gap: spacing.lg,
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.secondaryText,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { ...commonStyles.centred, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
}));
