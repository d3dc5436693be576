import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button.js';

const PrivacyButton = () => {
  const navigation = useNavigation();
  return <Button variant="text" label="Privacy" onPress={() => navigation.navigate('Privacy')} />;
};

export default PrivacyButton;
