import { addDays } from '@tercet/engine';
import { useForm } from 'react-hook-form';

import AppText from '../../components/AppText.js';
import CommandFormScreen from '../../components/CommandFormScreen.js';
import { useToday, useTraining } from '../../store/hooks.js';
import { listOwnedEquipment } from '../planForm/equipmentTexts.js';
import AvailableEquipmentField from './AvailableEquipmentField.js';
import PeriodDateFields from './PeriodDateFields.js';

/**
 * Adds days without some equipment or, with `adjustmentId`, corrects them. With `isTrip`, all
 * equipment starts as missing. The route's other params are the initial values.
 */
const OutageFormScreen = ({ route: { params: { isTrip, ...initialValues } = {} } }) => {
  const today = useToday();
  const { equipment } = useTraining().profile;
  const ownedNames = listOwnedEquipment(equipment);
  const form = useForm({
    defaultValues: {
      missingEquipment: isTrip ? ownedNames : ownedNames.slice(0, 1),
      startDate: today,
      endDate: addDays(today, 6),
      ...initialValues,
    },
  });
  const addTitle = isTrip ? 'Add a trip' : 'Equipment outage';
  return (
    <CommandFormScreen
      title={initialValues.adjustmentId ? 'Edit trip or outage' : addTitle}
      commandName={initialValues.adjustmentId ? 'updatePeriod' : 'addTrip'}
      form={form}
    >
      <AppText color="secondaryText">
        You keep training with what you have, and your plan goes back to normal by itself.
      </AppText>
      <PeriodDateFields form={form} />
      <AvailableEquipmentField control={form.control} ownedEquipment={equipment} />
    </CommandFormScreen>
  );
};

export default OutageFormScreen;
