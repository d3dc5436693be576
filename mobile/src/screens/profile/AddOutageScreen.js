import { addDays } from '@tercet/engine';

import PeriodFormScreen from '../../components/PeriodFormScreen.js';
import { useToday, useTraining } from '../../store/hooks.js';
import { listOwnedEquipment } from '../planForm/equipmentTexts.js';
import OutageEquipmentField from './OutageEquipmentField.js';

/** Adds days without one piece of the athlete's equipment. */
const AddOutageScreen = () => {
  const today = useToday();
  const { equipment } = useTraining().profile;
  return (
    <PeriodFormScreen
      title="Equipment outage"
      description="Your plan works around it, then goes back to normal by itself."
      commandName="addEquipmentOutage"
      defaultValues={{
        equipment: listOwnedEquipment(equipment)[0],
        startDate: today,
        endDate: addDays(today, 6),
      }}
      minDate={today}
      renderFields={(control) => <OutageEquipmentField control={control} equipment={equipment} />}
    />
  );
};

export default AddOutageScreen;
