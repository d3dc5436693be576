import AppText from '../../components/AppText.js';
import UnitFields from '../planForm/UnitFields.js';

const UnitSettingFields = ({ control }) => (
  <>
    <UnitFields control={control} />
    <AppText color="secondaryText">
      Your plan stays the same. Swim sets and their target times are written for your pool, and
      swims you’ve finished keep their steps.
    </AppText>
  </>
);

export default UnitSettingFields;
