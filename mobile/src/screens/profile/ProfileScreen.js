import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import SignInExpiredBanner from '../../components/SignInExpiredBanner.js';
import ConnectionsSection from '../connections/ConnectionsSection.js';
import DataSection from '../privacy/DataSection.js';
import AccountSection from './AccountSection.js';
import InterruptionsSection from './InterruptionsSection.js';
import PlanSection from './PlanSection.js';
import SyncSection from './SyncSection.js';
import ThresholdsSection from './ThresholdsSection.js';

const ProfileScreen = () => (
  <Screen header={<ScreenHeader title="Profile" />}>
    <SignInExpiredBanner />
    <PlanSection />
    <InterruptionsSection />
    <ThresholdsSection />
    <ConnectionsSection />
    <SyncSection />
    <DataSection />
    <AccountSection />
  </Screen>
);

export default ProfileScreen;
