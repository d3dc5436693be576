import { View } from 'react-native';

import { useFormField } from '../hooks/useFormField.js';
import Field from './Field.js';
import Icon from './Icon.js';
import ListCard from './ListCard.js';
import ListRow from './ListRow.js';
import Touchable from './Touchable.js';

const SELECTED_ICON = <Icon name="checkmark-circle" color="brand" size={26} />;
const UNSELECTED_ICON = <Icon name="ellipse-outline" color="controlBorder" size={26} />;

/** One choice among rows of `{ value, label, detail?, leading? }`, for a form `control`. */
const RadioListField = ({ control, name, rules, label, options }) => {
  const { value, errorMessage, fieldRef, onChange } = useFormField({ control, name, rules });
  return (
    <Field ref={fieldRef} label={label} errorMessage={errorMessage}>
      <View role="radiogroup" aria-label={label}>
        <ListCard>
          {options.map((option) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              accessibilityHint={option.detail}
              onPress={() => onChange(option.value)}
            >
              <ListRow
                title={option.label}
                detail={option.detail}
                leading={option.leading}
                trailing={option.value === value ? SELECTED_ICON : UNSELECTED_ICON}
              />
            </Touchable>
          ))}
        </ListCard>
      </View>
    </Field>
  );
};

export default RadioListField;
