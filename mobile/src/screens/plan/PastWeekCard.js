import { getWeeks } from '@tercet/engine';
import { useCallback } from 'react';

import { useTrainingQuery } from '../../store/hooks.js';
import WeekCard from './WeekCard.js';

/** The WeekCard of the week that begins on `startDate`, derived only when the list renders it. */
const PastWeekCard = ({ startDate, ...cardProps }) => {
  const [week] = useTrainingQuery(
    useCallback(
      (training, context) =>
        getWeeks(training, { fromDate: startDate, toDate: startDate }, context),
      [startDate],
    ),
  );
  return <WeekCard week={week} {...cardProps} />;
};

export default PastWeekCard;
