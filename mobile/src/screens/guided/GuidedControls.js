import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import { RADII, SPACING, useStyles } from '../../theme/index.js';

const CONTROL_SIZE = 56;

/** Back, pause and the main action: Resume when `isPaused`, else Skip when `isTimed`, else Done. */
const GuidedControls = ({ isTimed, isPaused, onAction }) => {
  const styles = useStyles(createStyles);
  const renderIconButton = (icon, label, action) => (
    <IconButton icon={icon} label={label} style={styles.icon} onPress={() => onAction(action)} />
  );
  return (
    <View style={styles.row}>
      {renderIconButton('play-skip-back', 'Previous step', 'back')}
      {isPaused ? (
        <>
          <Button
            icon="play"
            label="Resume"
            style={styles.main}
            onPress={() => onAction('resume')}
          />
          {renderIconButton('play-skip-forward', 'Skip', 'next')}
        </>
      ) : (
        <>
          {renderIconButton('pause', 'Pause', 'pause')}
          <Button
            variant={isTimed ? 'secondary' : 'primary'}
            icon={isTimed ? 'play-skip-forward' : 'checkmark'}
            label={isTimed ? 'Skip' : 'Done'}
            style={styles.main}
            onPress={() => onAction('next')}
          />
        </>
      )}
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    main: { flex: 1, minHeight: CONTROL_SIZE },
    icon: {
      width: CONTROL_SIZE,
      borderColor: palette.controlBorder,
      borderRadius: RADII.control,
      borderWidth: 1,
    },
  });

export default GuidedControls;
