import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import MetricGrid from '../../components/MetricGrid.js';
import PlanWarnings from '../../components/PlanWarnings.js';
import Section from '../../components/Section.js';
import { useToday, useUnits } from '../../store/hooks.js';
import {
  describeFirstChange,
  describeLostAdjustment,
  describeLostSession,
  describeNumbering,
  describeReplacedRace,
  listHourMetrics,
} from './replanTexts.js';

function renderList(title, lines) {
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      {lines.map((line) => (
        <AppText key={line}>{line}</AppText>
      ))}
    </Section>
  );
}

/** Shows the `review` of an edit that changes the plan, before it is saved. */
const ReplanDialog = ({ review, isUndo, onConfirm, onCancel }) => {
  const today = useToday();
  const units = useUnits();
  return (
    <ConfirmDialog
      title={isUndo ? 'Undo today’s edits?' : 'Update your plan?'}
      confirmLabel={isUndo ? 'Undo edits' : 'Update plan'}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <AppText variant="strong">{describeNumbering(review)}</AppText>
      <AppText color="secondaryText">{describeFirstChange(review.firstChangedDate, today)}</AppText>
      <MetricGrid metrics={listHourMetrics(review)} />
      {review.replacedRace && !isUndo && <Banner message={describeReplacedRace(review)} />}
      {renderList('Sessions that go', review.lostSessions.map(describeLostSession))}
      {renderList('Your changes that go', review.lostAdjustments.map(describeLostAdjustment))}
      <PlanWarnings warnings={review.warnings} units={units} />
      {!isUndo && (
        <AppText variant="caption" color="secondaryText">
          You can undo this until midnight.
        </AppText>
      )}
    </ConfirmDialog>
  );
};

export default ReplanDialog;
