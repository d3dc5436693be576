import Banner from '../../components/Banner.js';
import ReplanDialog from './ReplanDialog.js';
import { useReviewedEdit } from './useReviewedEdit.js';

/** Offers to reverse today's plan edits, after a review of the effect. */
const UndoEditsBanner = () => {
  const edit = useReviewedEdit('undoPlanEdits');
  return (
    <>
      <Banner
        tone={edit.errorMessage ? 'error' : 'success'}
        message={edit.errorMessage ?? 'Your plan was updated today.'}
        actions={[{ label: 'Undo today’s edits', onPress: () => edit.submitInput({}) }]}
      />
      {edit.review && (
        <ReplanDialog
          isUndo
          review={edit.review}
          onConfirm={edit.confirmReview}
          onCancel={edit.cancelReview}
        />
      )}
    </>
  );
};

export default UndoEditsBanner;
