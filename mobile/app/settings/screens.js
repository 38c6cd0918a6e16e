import NewPassword from '../account/new-password.jsx';
import { forMembers } from '../shared/members-only.jsx';
import Credits from './credits.jsx';
import DeleteAccount from './delete-account.jsx';
import StoredData from './stored-data.jsx';

export const SETTINGS_SCREENS = [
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
].map((screen) => ({ ...screen, tab: 'Settings' }));
