import { MAX_NOTE_LENGTH } from '@tercet/engine';

/** The route, button label and explanation of each form that interpretMessage can name. */
export const FORM_LINKS = {
  injury: {
    routeName: 'InjuryForm',
    label: 'Add a niggle',
    text: 'Don’t train through pain. Add it as a niggle, and your plan will work around it.',
  },
  illness: {
    routeName: 'TimeOffForm',
    label: 'Add time off for illness',
    text: 'If you’re ill, rest. Add the days, and your plan will ease you back in afterwards.',
  },
  timeOff: {
    routeName: 'TimeOffForm',
    label: 'Add time off',
    text: 'For several days without training, add time off.',
  },
  outage: {
    routeName: 'OutageForm',
    label: 'Add an equipment outage',
    text: 'Add what’s missing and for how long, and you’ll train with what you have.',
  },
  trip: {
    routeName: 'OutageForm',
    label: 'Add a trip',
    text: 'Add a trip to keep training with what you have there.',
  },
  race: {
    routeName: 'EditProfile',
    parentRouteName: 'Profile',
    label: 'Edit your race',
    text: 'Give your race a new date or distance, and you’ll see how your plan changes before you save.',
  },
};

/** Returns the route params of a form. `equipment` is the profile's. */
export function getFormParams({ name, values }, requestText, equipment) {
  const params = { ...values };
  if (name === 'injury' && requestText.length <= MAX_NOTE_LENGTH) params.note = requestText;
  if (name === 'trip') params.isTrip = true;
  if (name === 'race') params.section = 'race';
  if (values.missingEquipment) {
    params.missingEquipment = values.missingEquipment.filter((key) => equipment[key]);
  }
  return params;
}
