import { useState } from 'react';

import Button from './Button.js';
import RequestDialog from './RequestDialog.js';

/** A button that opens a RequestDialog with `dialogProps`. */
const RequestButton = ({ label, variant = 'secondary', ...dialogProps }) => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button variant={variant} label={label} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <RequestDialog onClose={() => setIsDialogOpen(false)} {...dialogProps} />}
    </>
  );
};

export default RequestButton;
