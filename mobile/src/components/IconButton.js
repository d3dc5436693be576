import { StyleSheet } from 'react-native';

import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A button that shows only an icon. Screen readers announce `label`. */
const IconButton = ({ icon, label, color = 'text', style, ...touchableProps }) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
    <Icon name={icon} color={color} size={24} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default IconButton;
