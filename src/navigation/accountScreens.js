import ConnectDomainScreen from '../screens/domains/ConnectDomainScreen';
import DomainsScreen from '../screens/domains/DomainsScreen';
import FreeDomainScreen from '../screens/domains/FreeDomainScreen';
import RenameDomainScreen from '../screens/domains/RenameDomainScreen';
import ExportDataScreen from '../screens/portability/ExportDataScreen';
import ImapImportScreen from '../screens/portability/ImapImportScreen';
import ImportMailScreen from '../screens/portability/ImportMailScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen';
import DevicesScreen from '../screens/settings/DevicesScreen';
import FeatureRequestScreen from '../screens/settings/FeatureRequestScreen';
import ProfileScreen from '../screens/settings/ProfileScreen';
import RecoveryEmailScreen from '../screens/settings/RecoveryEmailScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import AddTeammateScreen from '../screens/team/AddTeammateScreen';
import RemoveTeammateScreen from '../screens/team/RemoveTeammateScreen';
import TeammateScreen from '../screens/team/TeammateScreen';
import TeamScreen from '../screens/team/TeamScreen';
import DisableTotpScreen from '../screens/totp/DisableTotpScreen';
import EnableTotpScreen from '../screens/totp/EnableTotpScreen';
import ReplaceRecoveryCodesScreen from '../screens/totp/ReplaceRecoveryCodesScreen';
import TotpScreen from '../screens/totp/TotpScreen';

export const settingsScreens = [
  {name: 'Settings', component: SettingsScreen},
  {name: 'Profile', component: ProfileScreen},
  {name: 'RecoveryEmail', component: RecoveryEmailScreen},
  {name: 'ChangePassword', component: ChangePasswordScreen},
  {name: 'Totp', component: TotpScreen},
  {name: 'EnableTotp', component: EnableTotpScreen},
  {name: 'DisableTotp', component: DisableTotpScreen},
  {name: 'ReplaceRecoveryCodes', component: ReplaceRecoveryCodesScreen},
  {name: 'Devices', component: DevicesScreen},
  {name: 'ImportMail', component: ImportMailScreen},
  {name: 'ImapImport', component: ImapImportScreen},
  {name: 'ExportData', component: ExportDataScreen},
  {name: 'FeatureRequest', component: FeatureRequestScreen},
  {name: 'DeleteAccount', component: DeleteAccountScreen},
];

export const domainFormScreens = [
  {name: 'RenameDomain', component: RenameDomainScreen},
  {name: 'FreeDomain', component: FreeDomainScreen},
];

export const adminScreens = [
  {name: 'Domains', component: DomainsScreen},
  {name: 'ConnectDomain', component: ConnectDomainScreen},
  ...domainFormScreens,
  {name: 'Team', component: TeamScreen},
  {name: 'AddTeammate', component: AddTeammateScreen},
  {name: 'Teammate', component: TeammateScreen},
  {name: 'RemoveTeammate', component: RemoveTeammateScreen},
];
