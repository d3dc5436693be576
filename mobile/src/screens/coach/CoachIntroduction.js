import { ScrollView } from 'react-native';

import AppText from '../../components/AppText.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import { SCROLL_CONTENT_STYLE } from '../../theme/index.js';
import ChatBubble from './ChatBubble.js';
import { SUPPORTED_REQUESTS } from './supportedRequests.js';

/** The empty chat. Each example request is a button that passes its text to `onSend`. */
const CoachIntroduction = ({ onSend }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={SCROLL_CONTENT_STYLE}>
    <ChatBubble text="Need to change a session? I’ll show you the exact change, and nothing happens until you confirm it." />
    <Section title="Try asking">
      <ListCard>
        {SUPPORTED_REQUESTS.map((text) => (
          <ListRow key={text} title={text} onPress={() => onSend(text)} />
        ))}
      </ListCard>
      <AppText variant="caption" color="secondaryText">
        Or use your own words, like “move my next swim to Thursday”, “my knee hurts” or “the pool is
        closed”.
      </AppText>
    </Section>
  </ScrollView>
);

export default CoachIntroduction;
