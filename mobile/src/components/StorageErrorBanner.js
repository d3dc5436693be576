import { useActions, useAppStore } from '../store/hooks.js';
import Banner from './Banner.js';
import Footer from './Footer.js';

/** Reports a failed write to the phone's storage until a retry succeeds. */
const StorageErrorBanner = () => {
  const actions = useActions();
  const hasStorageError = useAppStore((state) => state.hasStorageError);
  if (!hasStorageError) return null;
  return (
    <Footer>
      <Banner
        tone="error"
        message="Your last change couldn’t be saved on this phone. Free up some storage before you close Tercet."
        actions={[{ label: 'Save again', onPress: () => actions.retryStorage() }]}
      />
    </Footer>
  );
};

export default StorageErrorBanner;
