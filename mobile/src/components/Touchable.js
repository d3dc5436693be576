import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/index.js';
import { ignoreSecondTap } from '../utils/doubleTaps.js';

/**
 * The base of every control: a role, the minimum touch size and feedback when pressed. A double tap
 * calls `onPress` once, unless the control `isRepeatable`, as a stepper's buttons are.
 */
const Touchable = ({
  role = 'button',
  disabled = false,
  isRepeatable = false,
  onPress,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    onPress={isRepeatable ? onPress : ignoreSecondTap(onPress)}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  dimmed: { opacity: 0.55 },
});

export default Touchable;
