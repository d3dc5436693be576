import { listEquipmentNeeds } from '@tercet/engine';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';

function joinNeeds(needs) {
  return needs.length > 1 ? `${needs.slice(0, -1).join(', ')} and ${needs.at(-1)}` : needs[0];
}

/** What to have ready for a session with exercises or in open water. */
const EquipmentNeeds = ({ session }) => {
  const needs = listEquipmentNeeds(session);
  if (needs.length === 0) return null;
  return (
    <Card>
      <AppText>
        <AppText variant="strong">You need: </AppText>
        {joinNeeds(needs)}.
      </AppText>
    </Card>
  );
};

export default EquipmentNeeds;
