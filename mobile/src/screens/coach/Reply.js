import { useNavigation } from '@react-navigation/native';
import { formatRequest } from '@tercet/engine';

import Button from '../../components/Button.js';
import { useTraining } from '../../store/hooks.js';
import ChatBubble from './ChatBubble.js';
import { FORM_LINKS, getFormParams } from './formLinks.js';
import { getReplyText } from './replyTexts.js';

/** Returns the suggestions, after the move to the nearest valid date when error offers one. */
function listOfferedRequests({ request, suggestions }, error) {
  const toDate = error?.details?.nearestDate;
  return toDate ? [{ ...request, type: 'move', toDate }, ...suggestions] : suggestions;
}

/** The text for `interpretation` and, with `hasButtons`, a button for each form and suggestion. */
const Reply = ({ exchange, interpretation, hasButtons, onSend }) => {
  const navigation = useNavigation();
  const { equipment } = useTraining().profile;
  const text = getReplyText(interpretation, exchange);
  if (!text) return null;

  function openForm(form) {
    const { routeName, parentRouteName = 'Injury' } = FORM_LINKS[form.name];
    // Save returns to the screen that shows what was saved. The chat would look unchanged.
    navigation.navigate(parentRouteName);
    navigation.navigate(routeName, getFormParams(form, exchange.requestText, equipment));
  }

  function renderFormButton(form) {
    const { label } = FORM_LINKS[form.name];
    return <Button key={label} label={label} onPress={() => openForm(form)} />;
  }

  function renderRequestButton(request) {
    const label = formatRequest(request, { today: exchange.date });
    return <Button key={label} variant="secondary" label={label} onPress={() => onSend(label)} />;
  }

  return (
    <ChatBubble text={text}>
      {hasButtons && interpretation.forms.map(renderFormButton)}
      {hasButtons && listOfferedRequests(interpretation, exchange.error).map(renderRequestButton)}
    </ChatBubble>
  );
};

export default Reply;
