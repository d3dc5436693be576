import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppTextInput from '../../components/AppTextInput.js';
import Chip from '../../components/Chip.js';
import Footer from '../../components/Footer.js';
import IconButton from '../../components/IconButton.js';
import { RADII, SPACING, useStyles } from '../../theme/index.js';
import { SUPPORTED_REQUESTS } from './supportedRequests.js';

/** The suggestions and text box below the chat. */
const Composer = ({ hasSuggestions, onSend }) => {
  const styles = useStyles(createStyles);
  const [draftText, setDraftText] = useState('');
  const requestText = draftText.trim();

  function sendDraft() {
    if (!requestText) return;
    onSend(requestText);
    setDraftText('');
  }

  return (
    <Footer>
      {hasSuggestions && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestionStrip}
          contentContainerStyle={styles.suggestions}
        >
          {SUPPORTED_REQUESTS.map((text) => (
            <Chip key={text} label={text} onPress={() => onSend(text)} />
          ))}
        </ScrollView>
      )}
      <View style={styles.inputRow}>
        <AppTextInput
          aria-label="Message to the coach"
          placeholder="Ask for a change"
          returnKeyType="send"
          value={draftText}
          style={styles.input}
          onChangeText={setDraftText}
          onSubmitEditing={sendDraft}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          color="onBrand"
          disabled={!requestText}
          style={styles.send}
          onPress={sendDraft}
        />
      </View>
    </Footer>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    suggestionStrip: { marginHorizontal: -SPACING.lg },
    suggestions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
    inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    input: { flex: 1, minWidth: 0 },
    send: { backgroundColor: palette.brand, borderRadius: RADII.pill },
  });

export default Composer;
