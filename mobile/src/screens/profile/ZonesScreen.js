import { getThresholds, getZoneRanges, TRIATHLON_SPORTS } from '@tercet/engine';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ListCard from '../../components/ListCard.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import Section from '../../components/Section.js';
import { useTrainingQuery, useUnits } from '../../store/hooks.js';
import { SPORT_LABELS } from '../../utils/labels.js';
import { RPE_EXPLANATION, ZONES_EXPLANATION } from '../../utils/zoneExplanations.js';
import ZoneRow from './ZoneRow.js';

const TESTED_METRICS = ['pace', 'power'];

/** Each sport's five zones. A sport with no threshold offers its test. */
const ZonesScreen = ({ navigation }) => {
  const thresholds = useTrainingQuery(getThresholds);
  const units = useUnits();
  return (
    <Screen header={<ScreenHeader title="Zones" onBack={navigation.goBack} />}>
      <AppText color="secondaryText">
        {ZONES_EXPLANATION} {RPE_EXPLANATION}
      </AppText>
      {TRIATHLON_SPORTS.map((sport) => {
        const ranges = getZoneRanges(sport, thresholds, units);
        return (
          <Section key={sport} title={SPORT_LABELS[sport]}>
            <ListCard>
              {ranges.map((range) => (
                <ZoneRow key={range.zone} sport={sport} range={range} />
              ))}
            </ListCard>
            {!TESTED_METRICS.includes(ranges[0].metric) && (
              <Button
                variant="text"
                label={`Enter a ${sport} test result`}
                onPress={() => navigation.navigate('TestResult', { sport })}
              />
            )}
          </Section>
        );
      })}
    </Screen>
  );
};

export default ZonesScreen;
