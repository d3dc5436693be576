import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppTextInput from '../../components/AppTextInput.js';
import Chip from '../../components/Chip.js';
import Footer from '../../components/Footer.js';
import IconButton from '../../components/IconButton.js';
import { RADII, SPACING, useStyles } from '../../theme/index.js';
import { SUPPORTED_REQUESTS } from './supportedRequests.js';

/** The chat's text input and, with `hasSuggestions`, example requests. Both call `onSend`. */
const Composer = ({ hasSuggestions, onSend }) => {
  const styles = useStyles(createStyles);
  const [inputText, setInputText] = useState('');
  const requestText = inputText.trim();

  function submitInput() {
    if (!requestText) return;
    onSend(requestText);
    setInputText('');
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
          value={inputText}
          style={styles.input}
          onChangeText={setInputText}
          onSubmitEditing={submitInput}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          color="onBrand"
          disabled={!requestText}
          style={styles.send}
          onPress={submitInput}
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
