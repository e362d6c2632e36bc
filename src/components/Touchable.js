import { Pressable, StyleSheet } from 'react-native';

// Phones keep a quick tap dimmed for a moment by themselves. The web must be told, or it redraws before it acts.
const STAYS_DIM_MS = 100;

/** Anything that can be tapped. It dims while pressed, and its handler is given no event. */
export function Touchable({ style, onPress, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      delayPressOut={STAYS_DIM_MS}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
