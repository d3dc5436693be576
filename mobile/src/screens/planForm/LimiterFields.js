import { TRIATHLON_SPORTS } from '@tercet/engine';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import SportIcon from '../../components/SportIcon.js';
import Touchable from '../../components/Touchable.js';
import { SPORT_LABELS } from '../../utils/labels.js';

const SELECTED_ICON = <Icon name="checkmark-circle" color="brand" size={26} />;
const UNSELECTED_ICON = <Icon name="ellipse-outline" color="controlBorder" size={26} />;

/** The choice of the athlete's weakest sport. */
const LimiterFields = ({ control }) => {
  const { field } = useController({ control, name: 'limiter' });
  return (
    <>
      <AppText color="secondaryText">
        Your limiter is the sport that holds you back most. With six or more sessions a week, it
        gets an extra one.
      </AppText>
      <View role="radiogroup" aria-label="Limiter">
        <ListCard>
          {TRIATHLON_SPORTS.map((sport) => (
            <Touchable
              key={sport}
              role="radio"
              aria-label={SPORT_LABELS[sport]}
              aria-checked={sport === field.value}
              onPress={() => field.onChange(sport)}
            >
              <ListRow
                title={SPORT_LABELS[sport]}
                leading={<SportIcon sport={sport} />}
                trailing={sport === field.value ? SELECTED_ICON : UNSELECTED_ICON}
              />
            </Touchable>
          ))}
        </ListCard>
      </View>
    </>
  );
};

export default LimiterFields;
