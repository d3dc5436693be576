import { useState } from 'react';

import { useUnits } from '../store/hooks.js';

/** Returns the units that a form opened with, so that a sync cannot change what its text means. */
export function useFormUnits() {
  const [units] = useState(useUnits());
  return units;
}
