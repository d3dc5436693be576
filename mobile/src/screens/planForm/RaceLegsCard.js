import { formatRaceLegs, TRIATHLON_SPORTS } from '@tercet/engine';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import SportIcon from '../../components/SportIcon.js';
import { preventLineBreaks } from '../../utils/format.js';
import { SPORT_LABELS } from '../../utils/labels.js';

const RaceLegsCard = ({ legs, units }) => {
  const legTexts = formatRaceLegs(legs, units);
  return (
    <ListCard>
      {TRIATHLON_SPORTS.map((sport) => (
        <ListRow
          key={sport}
          accessible
          title={SPORT_LABELS[sport]}
          leading={<SportIcon sport={sport} />}
          trailing={
            <AppText variant="heading" style={styles.distance}>
              {preventLineBreaks(legTexts[sport])}
            </AppText>
          }
        />
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  // Large text wraps, and leaves room for the sport.
  distance: { maxWidth: '60%', textAlign: 'right' },
});

export default RaceLegsCard;
