import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { SheetContext, type SheetController } from '../../contexts/SheetContext';
import { createStyleHook } from '../../hooks/useAppTheme';
import { commonStyles } from '../../styles/commonStyles';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../../styles/tokens';

interface OpenSheet {
  /** Differs for each call of `openSheet`. */
  id: number;
  content: ReactElement;
  isClosing: boolean;
}

interface SheetProps extends Omit<OpenSheet, 'id'> {
  onCloseRequest: () => void;
  onClosed: () => void;
}

/** Not a modal, because iOS cannot present the share sheet while a modal is closing. */
function Sheet({ content, isClosing, onCloseRequest, onClosed }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => {
    if (isClosing) sheetRef.current?.hide();
    else sheetRef.current?.show();
  }, [isClosing]);

  // The library's own back listener outlives a replaced sheet and would block the back button.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCloseRequest();
      return true;
    });
    return () => subscription.remove();
  }, [onCloseRequest]);

  return (
    <ActionSheet
      ref={sheetRef}
      isModal={false}
      gestureEnabled
      closeOnPressBack={false}
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.5}
      backdropProps={{ role: 'button', 'aria-label': t('common.dismiss') }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      onClose={onClosed}
    >
      <ScrollView
        bounces={false}
        onAccessibilityEscape={onCloseRequest}
        contentContainerStyle={styles.content}
      >
        {content}
      </ScrollView>
    </ActionSheet>
  );
}

/** Provides `useSheet`, and hides `children` from screen readers while a sheet is open. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const controller = useMemo<SheetController>(
    () => ({
      openSheet(content) {
        Keyboard.dismiss();
        setSheet((previous) => ({ id: (previous?.id ?? 0) + 1, content, isClosing: false }));
      },
      closeSheet: () => setSheet((current) => current && { ...current, isClosing: true }),
    }),
    [],
  );

  return (
    <SheetContext value={controller}>
      <View aria-hidden={sheet?.isClosing === false} collapsable={false} style={commonStyles.fill}>
        {children}
      </View>
      {sheet && (
        <Sheet
          key={sheet.id}
          content={sheet.content}
          isClosing={sheet.isClosing}
          onCloseRequest={controller.closeSheet}
          onClosed={() => setSheet((current) => (current?.id === sheet.id ? null : current))}
        />
      )}
    </SheetContext>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  handle: { width: 36, height: 5, marginTop: spacing.sm, backgroundColor: colors.outline },
  content: { paddingBottom: spacing.md },
}));
