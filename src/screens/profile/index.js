import AccessLogScreen from './AccessLogScreen';
import ChangeNumberScreen, { NewNumberCodeScreen } from './ChangeNumberScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import DependantsScreen from './DependantsScreen';
import EditProfileScreen from './EditProfileScreen';
import HelpScreen from './HelpScreen';
import LockSettingsScreen from './lock/LockSettingsScreen';
import LockSetupScreen from './lock/LockSetupScreen';
import PrivacyNoticeScreen from './PrivacyNoticeScreen';
import PrivacyScreen from './PrivacyScreen';
import ProfileScreen from './ProfileScreen';
import ProfileSetupScreen from './ProfileSetupScreen';

const privacyNotice = { name: 'PrivacyNotice', component: PrivacyNoticeScreen };

export const settingUp = [{ name: 'ProfileSetup', component: ProfileSetupScreen }, privacyNotice];

export default [
  { name: 'Profile', component: ProfileScreen },
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'ChangeNumber', component: ChangeNumberScreen },
  { name: 'NewNumberCode', component: NewNumberCodeScreen },
  { name: 'Dependants', component: DependantsScreen },
  { name: 'LockSetup', component: LockSetupScreen },
  { name: 'LockSettings', component: LockSettingsScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'AccessLog', component: AccessLogScreen },
  { name: 'Help', component: HelpScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  privacyNotice,
];
