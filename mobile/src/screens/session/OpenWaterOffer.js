import { useNavigation } from '@react-navigation/native';

import Icon from '../../components/Icon.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';

/** Offers open water in place of dryland: for this session, through `onAccept`, or for a period. */
const OpenWaterOffer = ({ session, onAccept }) => {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        title="Swim this in open water"
        leading={<Icon name="water-outline" />}
        onPress={onAccept}
      />
      <ListRow
        title="Swim in open water for a period"
        leading={<Icon name="calendar-outline" />}
        onPress={() => navigation.navigate('OpenWaterForm', { startDate: session.date })}
      />
    </ListCard>
  );
};

export default OpenWaterOffer;
