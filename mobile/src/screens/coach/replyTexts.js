import { formatRequest, MAX_REQUEST_TEXT_LENGTH } from '@tercet/engine';
import compact from 'lodash/compact.js';

import { getCommandErrorMessage } from '../../utils/commandErrorMessages.js';
import { FORM_LINKS } from './formLinks.js';
import { SUPPORTED_REQUESTS_TEXT } from './supportedRequests.js';

export const MEDICAL_ADVICE = {
  title: 'Stop training and get medical help',
  message:
    'Chest pain, fainting, dizziness, an irregular heartbeat or breathlessness at rest can be serious. If it’s happening now, call your emergency number. If it has passed, see a doctor before you train again.',
};

const HELP_TEXT = `Here’s what you can ask:\n\n${SUPPORTED_REQUESTS_TEXT}\n\nYou can name a sport or another day too.`;

const TEXTS_BY_TYPE = {
  tooLong: `I can only read ${MAX_REQUEST_TEXT_LENGTH} characters at a time. ${HELP_TEXT}`,
  unsupported: `I haven’t changed anything. ${HELP_TEXT}`,
  clarify: 'Did you mean…?',
};

/** Returns the reply text for a result of interpretMessage, or '' when it needs none. */
export function getReplyText({ type, request, isPartial, forms }, { proposal, error, date }) {
  return compact([
    error && getCommandErrorMessage(error),
    !proposal && TEXTS_BY_TYPE[type],
    isPartial &&
      `I’ve only looked at this part: “${formatRequest(request, { today: date })}”. I haven’t handled the rest of your message.`,
    ...forms.map(({ name }) => FORM_LINKS[name].text),
  ]).join('\n\n');
}
