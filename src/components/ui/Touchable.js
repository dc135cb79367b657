import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped: a button unless `role` says otherwise, dimmed while pressed. */
export default function Touchable({ label, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
