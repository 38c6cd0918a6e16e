import { MAIL_LINK_PATH } from '@grassline/rules/accounts';
import Credits from '../settings/credits.jsx';
import DeleteAccount from '../settings/delete-account.jsx';
import StoredData from '../settings/stored-data.jsx';
import CreateAccount from './create-account.jsx';
import LogIn from './log-in.jsx';
import MailCode from './mail-code.jsx';
import MailLink from './mail-link.jsx';
import { forMembers } from './members-only.jsx';
import NewPassword from './new-password.jsx';
import Paywall from './paywall.jsx';

const SETTINGS_SCREENS = [
  { name: 'StoredData', path: 'settings/privacy', title: 'What we store', component: StoredData },
  { name: 'Credits', path: 'settings/credits', title: 'Data credits', component: Credits },
  forMembers({
    name: 'NewPassword',
    path: 'settings/password',
    title: 'Password',
    component: NewPassword,
  }),
  forMembers({
    name: 'DeleteAccount',
    path: 'settings/delete',
    title: 'Delete account',
    component: DeleteAccount,
  }),
];

export const ACCOUNT_SCREENS = [
  { name: 'CreateAccount', path: 'join', title: 'Create account', component: CreateAccount },
  { name: 'LogIn', path: 'sign-in', title: 'Sign in', component: LogIn },
  { name: 'MailCode', path: 'sign-in/code', title: 'Enter your code', component: MailCode },
  { name: 'MailLink', path: MAIL_LINK_PATH, title: 'Sign in', component: MailLink },
  { name: 'Paywall', path: 'pro', title: 'Pro', component: Paywall },
  ...SETTINGS_SCREENS.map((screen) => ({ ...screen, tab: 'Settings' })),
];
