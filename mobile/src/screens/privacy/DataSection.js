import { useNavigation } from '@react-navigation/native';

import Banner from '../../components/Banner.js';
import IconRow from '../../components/IconRow.js';
import ListCard from '../../components/ListCard.js';
import Section from '../../components/Section.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useServices, useToday, useTraining } from '../../store/hooks.js';
import { formatTrainingCsv } from './formatTrainingCsv.js';

const EXPORT_FILE_NAME = 'tercet-training.csv';

const DataSection = () => {
  const navigation = useNavigation();
  const { shareCsv } = useServices();
  const training = useTraining();
  const today = useToday();
  const { sendRequest, isPending, errorMessage } = useRequest(() =>
    shareCsv(EXPORT_FILE_NAME, formatTrainingCsv(training, { today })),
  );
  return (
    <Section title="Your data">
      <ListCard>
        <IconRow
          icon="download-outline"
          title="Export my training"
          detail="Every logged workout, as a CSV file"
          disabled={isPending}
          onPress={sendRequest}
        />
        <IconRow
          icon="lock-closed-outline"
          title="Privacy"
          detail="What is stored, where and for how long"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      {errorMessage && <Banner tone="error" message="The file couldn’t be shared. Try again." />}
    </Section>
  );
};

export default DataSection;
