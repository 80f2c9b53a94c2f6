import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

/** A scroll view does not scroll below the touch responder, so its content claims each touch. */
export function HorizontalScroll({
  style,
  children,
}: PropsWithChildren<Pick<ViewProps, 'style'>>): ReactNode {
  return (
    <ScrollView horizontal style={[styles.frame, style]} contentContainerStyle={styles.content}>
      <View onStartShouldSetResponder={() => true} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 0 }, content: { flexGrow: 1 } });
