import ForgotPasswordScreen from '../screens/auth/ForgotPasswordScreen';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen';
import SignInCodeScreen from '../screens/auth/SignInCodeScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import TotpSignInScreen from '../screens/auth/TotpSignInScreen';
import VerifySignUpScreen from '../screens/auth/VerifySignUpScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import DomainRecordsScreen from '../screens/domains/DomainRecordsScreen';
import AddRecoveryEmailScreen from '../screens/onboarding/AddRecoveryEmailScreen';
import ChooseDomainScreen from '../screens/onboarding/ChooseDomainScreen';
import CreateMailboxScreen from '../screens/onboarding/CreateMailboxScreen';
import LoadProfileScreen from '../screens/onboarding/LoadProfileScreen';
import ReplacePasswordScreen from '../screens/onboarding/ReplacePasswordScreen';
import RestoreAccountScreen from '../screens/onboarding/RestoreAccountScreen';
import {
  adminScreens,
  domainFormScreens,
  settingsScreens,
} from './accountScreens';
import calendarScreens from './calendarScreens';
import mailScreens from './mailScreens';
import TabNavigator from './TabNavigator';
import websiteScreens from './websiteScreens';
import writingScreens from './writingScreens';

const FADE = {animation: 'fade'};

const createMailboxScreen = {
  name: 'CreateMailbox',
  component: CreateMailboxScreen,
};

const memberScreens = [
  {name: 'Tabs', component: TabNavigator, options: FADE},
  {name: 'DomainRecords', component: DomainRecordsScreen},
  ...mailScreens,
  ...calendarScreens,
  ...writingScreens,
  ...settingsScreens,
];

/** The root stack's screens in each stage. A stage opens on its first screen. */
export const SCREENS_BY_STAGE = {
  signedOut: [
    {name: 'Welcome', component: WelcomeScreen, options: FADE},
    {name: 'SignUp', component: SignUpScreen},
    {name: 'VerifySignUp', component: VerifySignUpScreen},
    {name: 'SignInCode', component: SignInCodeScreen},
    {name: 'TotpSignIn', component: TotpSignInScreen},
    {name: 'ForgotPassword', component: ForgotPasswordScreen},
    {name: 'ResetPassword', component: ResetPasswordScreen},
  ],
  loading: [{name: 'LoadProfile', component: LoadProfileScreen, options: FADE}],
  pendingDeletion: [{name: 'RestoreAccount', component: RestoreAccountScreen}],
  replacePassword: [
    {name: 'ReplacePassword', component: ReplacePasswordScreen},
  ],
  addRecoveryEmail: [
    {name: 'AddRecoveryEmail', component: AddRecoveryEmailScreen},
  ],
  chooseDomain: [{name: 'ChooseDomain', component: ChooseDomainScreen}],
  verifyDomain: [
    {name: 'VerifyDomain', component: DomainRecordsScreen},
    createMailboxScreen,
    ...domainFormScreens,
  ],
  createMailbox: [createMailboxScreen],
  member: memberScreens,
  admin: [...memberScreens, ...adminScreens, ...websiteScreens],
};
