import { useNavigation } from '@react-navigation/native';

import { useAppStore } from '../store/hooks.js';
import Banner from './Banner.js';

/** Asks for a new sign-in while the auth token is expired. */
const SignInExpiredBanner = () => {
  const navigation = useNavigation();
  const isAuthExpired = useAppStore((state) => state.isAuthExpired);
  if (!isAuthExpired) return null;
  return (
    <Banner
      tone="warning"
      title="Sign in again to sync"
      message="Your sign-in has expired, or your account has been deleted. Your plan still works, on this phone only."
      actions={[{ label: 'Sign in', onPress: () => navigation.navigate('Reauthenticate') }]}
    />
  );
};

export default SignInExpiredBanner;
