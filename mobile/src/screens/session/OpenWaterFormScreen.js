import { addDays, OPEN_WATER_SAFETY_NOTE } from '@tercet/engine';
import { useForm } from 'react-hook-form';

import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import CommandFormScreen from '../../components/CommandFormScreen.js';
import { useTraining } from '../../store/hooks.js';
import PeriodDateFields from '../injury/PeriodDateFields.js';

const DEFAULT_DAY_COUNT = 28;

/** Adds an open-water period from the route's `startDate` or, with `adjustmentId`, corrects one. */
const OpenWaterFormScreen = ({ route: { params } }) => {
  const { race } = useTraining();
  const endDate =
    race.date > params.startDate ? race.date : addDays(params.startDate, DEFAULT_DAY_COUNT - 1);
  const form = useForm({ defaultValues: { endDate, ...params } });
  return (
    <CommandFormScreen
      title="Swim in open water"
      commandName={params.adjustmentId ? 'updatePeriod' : 'addOpenWaterPeriod'}
      form={form}
    >
      <AppText color="secondaryText">
        On these days your dryland sessions become real swims. They start short if you haven’t swum
        lately, and build towards the distance of your race.
      </AppText>
      <PeriodDateFields form={form} />
      <Banner tone="warning" title="Stay safe" message={OPEN_WATER_SAFETY_NOTE} />
    </CommandFormScreen>
  );
};

export default OpenWaterFormScreen;
