import { createHash } from 'node:crypto';
import { MAIL_LINK_PATH } from '@grassline/rules/accounts';
import { cardDocument, linkButton, paragraph } from './layout.js';

// The token is in the address's fragment, which only the browser sees.
const ADD_TOKEN = 'for (const link of document.links) link.href += location.hash.slice(1);';
const ADD_TOKEN_HASH = createHash('sha256').update(ADD_TOKEN).digest('base64');

export const LINK_PAGE_POLICY = `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${ADD_TOKEN_HASH}'; frame-ancestors 'none'`;

/** Hands a mailed link on to the phone app. Mail programs will not open an app's own scheme. */
export const linkPage = ({ hasWebApp }) =>
  cardDocument('Finish signing in', [
    paragraph('Carry on in the Grassline app on this device.'),
    linkButton('Open the app', `grassline://${MAIL_LINK_PATH}?token=`),
    hasWebApp ? linkButton('Continue in this browser', '?in=browser#', '#E8F5F6') : '',
    paragraph('Is the app on another device? Enter the code from the email there.'),
    `<script>${ADD_TOKEN}</script>`,
  ]);
