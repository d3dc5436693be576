import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';

import { FieldScrollingContext } from './useFieldScrolling.js';

/**
 * Registers a Field with its form. `fieldRef` is for the Field and `inputRef` for its TextInput, if
 * it has one. A failed submit scrolls to the first invalid field.
 */
export function useFormField({ control, name, rules }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  const scrollToField = useContext(FieldScrollingContext);
  const fieldRef = useRef(null);
  const inputRef = useRef(null);

  function scrollIntoView() {
    scrollToField(fieldRef);
  }

  function focusField() {
    inputRef.current?.focus();
    scrollIntoView();
  }

  useImperativeHandle(ref, () => ({ focus: focusField }));

  const errorMessage = fieldState.error?.message;
  return { value, errorMessage, fieldRef, inputRef, onChange, onBlur, scrollIntoView };
}
