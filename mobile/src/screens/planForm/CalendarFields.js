import { useContext, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import Icon from '../../components/Icon.js';
import IconRow from '../../components/IconRow.js';
import ListCard from '../../components/ListCard.js';
import Touchable from '../../components/Touchable.js';
import { FieldScrollingContext } from '../../hooks/useFieldScrolling.js';
import { summarizeCalendar } from './calendarTexts.js';
import DayMinutesField from './DayMinutesField.js';
import PoolDaysField from './PoolDaysField.js';

const TITLE = 'Time limits and pool days';

/** One row that summarises the optional calendar and expands into its fields. */
const CalendarFields = ({ control }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const rowRef = useRef(null);
  const scrollToField = useContext(FieldScrollingContext);
  const values = useWatch({ control });
  const detail = summarizeCalendar(values) || 'Optional. Fit training around your days.';

  function toggleFields() {
    setIsExpanded(!isExpanded);
    if (!isExpanded) scrollToField(rowRef);
  }

  return (
    <>
      <View ref={rowRef}>
        <ListCard>
          <Touchable
            aria-label={TITLE}
            accessibilityHint={detail}
            aria-expanded={isExpanded}
            onPress={toggleFields}
          >
            <IconRow
              icon="time-outline"
              title={TITLE}
              detail={detail}
              trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
            />
          </Touchable>
        </ListCard>
      </View>
      {isExpanded && values.equipment.pool && <PoolDaysField control={control} />}
      {isExpanded && <DayMinutesField control={control} restDay={values.restDay} />}
    </>
  );
};

export default CalendarFields;
