import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It dims while pressed, and its handler is given no event. */
export function Touchable({ style, onPress, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
