import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, useStyles } from '../theme/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import Card from './Card.js';
import Overlay from './Overlay.js';

/** A modal question, shown while it is mounted. Android's back button cancels it. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}) => {
  const styles = useStyles(createStyles);
  // An open keyboard would cover the buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay onHardwareBack={onCancel}>
      <View style={styles.backdrop} onAccessibilityEscape={onCancel}>
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {Boolean(message) && <AppText color="secondaryText">{message}</AppText>}
            {children}
          </ScrollView>
          <ButtonRow>
            <Button variant="secondary" label={cancelLabel} disabled={isBusy} onPress={onCancel} />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isBusy={isBusy}
              onPress={onConfirm}
            />
          </ButtonRow>
        </Card>
      </View>
    </Overlay>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      justifyContent: 'center',
      padding: SPACING.xl,
      backgroundColor: palette.backdrop,
    },
    dialog: { gap: SPACING.lg, maxHeight: '88%' },
    content: { gap: SPACING.sm },
  });

export default ConfirmDialog;
