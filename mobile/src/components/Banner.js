import { StyleSheet, View } from 'react-native';

import { SPACING, usePalette } from '../theme/index.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Card from './Card.js';
import Icon from './Icon.js';

const TONES = {
  info: { icon: 'information-circle', color: 'secondaryText', borderColor: 'border' },
  success: { icon: 'checkmark-circle', color: 'success', borderColor: 'border' },
  warning: { icon: 'warning', color: 'warning', borderColor: 'warning' },
  error: { icon: 'alert-circle', color: 'danger', borderColor: 'danger' },
};

/** A message within a screen. `tone` is a key of TONES; `actions` are `{ label, onPress }`. */
const Banner = ({ tone = 'info', title, message, actions = [] }) => {
  const palette = usePalette();
  const { icon, color, borderColor } = TONES[tone];
  useAnnouncement(tone === 'error' && [title, message].filter(Boolean).join('. '));
  return (
    <Card style={[styles.banner, { borderColor: palette[borderColor] }]}>
      <View style={styles.content}>
        <Icon name={icon} color={color} size={22} />
        <View
          accessible
          role={tone === 'error' ? 'alert' : 'status'}
          aria-live="polite"
          style={styles.text}
        >
          {Boolean(title) && <AppText variant="strong">{title}</AppText>}
          <AppText color={title ? 'secondaryText' : 'text'}>{message}</AppText>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" {...action} />
          ))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: { gap: 0, padding: SPACING.md },
  content: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
});

export default Banner;
