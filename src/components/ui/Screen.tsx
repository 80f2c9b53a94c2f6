import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../hooks/useAppTheme';
import { MAX_CONTENT_WIDTH } from '../../styles/tokens';

/** A centred column that stays clear of the status bar, the display cut-outs and the keyboard. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.column}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
