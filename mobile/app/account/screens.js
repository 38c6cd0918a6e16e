import { MAIL_LINK_PATH } from '@grassline/rules/accounts';
import CreateAccount from './create-account.jsx';
import LogIn from './log-in.jsx';
import MailCode from './mail-code.jsx';
import MailLink from './mail-link.jsx';
import Paywall from './paywall.jsx';

export const ACCOUNT_SCREENS = [
  { name: 'CreateAccount', path: 'join', title: 'Create account', component: CreateAccount },
  { name: 'LogIn', path: 'sign-in', title: 'Sign in', component: LogIn },
  { name: 'MailCode', path: 'sign-in/code', title: 'Enter your code', component: MailCode },
  { name: 'MailLink', path: MAIL_LINK_PATH, title: 'Sign in', component: MailLink },
  { name: 'Paywall', path: 'pro', title: 'Pro', component: Paywall },
];
