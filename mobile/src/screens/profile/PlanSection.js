import { useNavigation } from '@react-navigation/native';
import { canUndoPlanEdits } from '@tercet/engine';

import IconRow from '../../components/IconRow.js';
import ListCard from '../../components/ListCard.js';
import Section from '../../components/Section.js';
import { useToday, useTraining, useTrainingQuery } from '../../store/hooks.js';
import { SPORT_LABELS } from '../../utils/labels.js';
import {
  getSectionTitle,
  summarizeEquipment,
  summarizeRace,
  summarizeSchedule,
  summarizeUnits,
  summarizeVolume,
} from './profileTexts.js';
import UndoEditsBanner from './UndoEditsBanner.js';

/** The race and profile fields. Each row opens one `section` of EditProfileScreen. */
const PlanSection = () => {
  const navigation = useNavigation();
  const training = useTraining();
  const { race, profile } = training;
  const today = useToday();
  const volumeText = useTrainingQuery(summarizeVolume);
  const rows = [
    { section: 'race', icon: 'flag-outline', detail: summarizeRace(race, today, profile) },
    { section: 'volume', icon: 'time-outline', detail: volumeText },
    { section: 'schedule', icon: 'calendar-outline', detail: summarizeSchedule(profile) },
    { section: 'equipment', icon: 'bicycle-outline', detail: summarizeEquipment(profile) },
    { section: 'limiter', icon: 'trending-up-outline', detail: SPORT_LABELS[profile.limiter] },
    { section: 'units', icon: 'resize-outline', detail: summarizeUnits(profile) },
  ];
  return (
    <Section title="Your plan">
      <ListCard>
        {rows.map(({ section, icon, detail }) => (
          <IconRow
            key={section}
            icon={icon}
            title={getSectionTitle(section, race, today)}
            detail={detail}
            onPress={() => navigation.navigate('EditProfile', { section })}
          />
        ))}
      </ListCard>
      {canUndoPlanEdits(training, { today }) && <UndoEditsBanner />}
    </Section>
  );
};

export default PlanSection;
