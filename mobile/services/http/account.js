const ANONYMOUS = { isAnonymous: true };
const EXPORT_TIMEOUT_MS = 60_000;

/** A marina's Wi-Fi portal answers 200 to anything, so a reply counts only if it has its field. */
const holding =
  (field) =>
  ({ data }) => {
    if (!data?.[field]) throw new Error(`The reply has no ${field}`);
    return data;
  };

const grantFrom = (path) => (http, body) => http.post(path, body, ANONYMOUS).then(holding('token'));

// Each of these resolves to a grant: `{ token, refresh_token, user }`.
export const postRegistration = grantFrom('/auth/register');
export const postLogin = grantFrom('/auth/login');
export const postMailLink = grantFrom('/auth/link');
export const postMailCode = grantFrom('/auth/code');
export const postRefresh = grantFrom('/auth/refresh');

export const postMailRequest = (http, body) =>
  http.post('/auth/magic-link', body, ANONYMOUS).then(holding('message'));
export const postLogout = (http, body) => http.post('/auth/logout', body, ANONYMOUS);

// Each of these resolves to the User.
export const getUser = (http) => http.get('/me').then(holding('id'));
export const patchUser = (http, body) => http.patch('/me', body).then(holding('id'));
export const putPassword = (http, body) => http.put('/me/password', body).then(holding('id'));
export const postPurchase = (http, body) => http.post('/purchases', body).then(holding('id'));

export const getExport = (http) =>
  http.get('/export', { timeout: EXPORT_TIMEOUT_MS }).then(holding('user'));
export const deleteUser = (http) =>
  http.delete('/account', { validateStatus: (status) => status === 204 });
