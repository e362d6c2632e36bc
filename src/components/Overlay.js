import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';

const useOverlayCount = create(() => 0);

/** The layer that sheets and dialogs are drawn on. It ends where the keyboard begins. */
export function Overlay({ children }) {
  useEffect(() => {
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, []);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

/** Keeps screen readers and the keyboard's focus off what an overlay covers. */
export function BehindOverlays({ children }) {
  const covered = useOverlayCount((count) => count > 0);
  return (
    <View style={styles.fill} collapsable={false} aria-hidden={covered} inert={covered}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
