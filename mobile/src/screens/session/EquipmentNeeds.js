import { listEquipmentNeeds } from '@tercet/engine';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import { joinWords } from '../../utils/format.js';

/** The result of listEquipmentNeeds for `session`, if any. */
const EquipmentNeeds = ({ session }) => {
  const needs = listEquipmentNeeds(session);
  if (needs.length === 0) return null;
  return (
    <Card>
      <AppText>
        <AppText variant="strong">You need: </AppText>
        {joinWords(needs, 'and')}.
      </AppText>
    </Card>
  );
};

export default EquipmentNeeds;
