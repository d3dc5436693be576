import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/index.js';

/** The base of every control: a role, the minimum touch size and feedback when pressed. */
const Touchable = ({ role = 'button', disabled = false, style, ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  dimmed: { opacity: 0.55 },
});

export default Touchable;
