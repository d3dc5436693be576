import { formatDayMonth, getWeekdayName } from '@tercet/engine';

import AppText from '../../components/AppText.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { useToday } from '../../store/hooks.js';
import PlanWarnings from '../../components/PlanWarnings.js';

function formatWeekPosition({ index, weekCount }) {
  return `Week ${index} of ${weekCount}`;
}

function describeNumbering({ previousPosition, position }) {
  const [previousText, text] = [previousPosition, position].map(formatWeekPosition);
  return text === previousText ? `You stay in ${text}.` : `${previousText} becomes ${text}.`;
}

function describeFirstChange(date, today) {
  if (!date) return 'Your planned sessions stay as they are.';
  const dateText = date === today ? 'today' : `${getWeekdayName(date)} ${formatDayMonth(date)}`;
  return `Sessions change from ${dateText}. Past weeks and your logs stay as they are.`;
}

/** Shows the `review` of an edit that changes the plan, before it is saved. */
const ReplanDialog = ({ review, onConfirm, onCancel }) => {
  const today = useToday();
  return (
    <ConfirmDialog
      title="Update your plan?"
      confirmLabel="Update plan"
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <AppText variant="strong">{describeNumbering(review)}</AppText>
      <AppText color="secondaryText">{describeFirstChange(review.firstChangedDate, today)}</AppText>
      <PlanWarnings warnings={review.warnings} />
    </ConfirmDialog>
  );
};

export default ReplanDialog;
