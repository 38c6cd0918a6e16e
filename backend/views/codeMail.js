import { CODE_LIFE_MINUTES } from '@grassline/rules/accounts';
import { cardDocument, linkButton, paragraph } from './layout.js';

const WORDS = {
  sign_in: {
    heading: 'Sign in to Grassline',
    lead: 'Open this link on the device that you want to sign in on.',
    action: 'Sign in',
  },
  reset_password: {
    heading: 'Reset your password',
    lead: 'Open this link to sign in and choose a new password.',
    action: 'Choose a new password',
  },
  create_account: {
    heading: 'Welcome to Grassline',
    lead: 'Open this link to create your account and start your free trial of Pro.',
    action: 'Create my account',
  },
};

const CODE_LEAD = 'Or enter this code in the app:';
const SMALL_PRINT = `The link and the code work once, for ${CODE_LIFE_MINUTES} minutes. Never share them. If you didn’t ask for this email, you can ignore it.`;

const codeBlock = (code) =>
  `<p style="margin:0 0 16px;padding:14px 0;border-radius:8px;background:#E8F5F6;color:#2D3748;font-size:28px;font-weight:700;letter-spacing:6px;text-align:center">${code}</p>`;

/** @param {{ purpose: keyof WORDS, link: string, code: string }} mail */
export const codeMail = ({ purpose, link, code }) => {
  const { heading, lead, action } = WORDS[purpose];
  return {
    subject: `${code} is your Grassline code`,
    text: [heading, lead, link, `${CODE_LEAD} ${code}`, SMALL_PRINT].join('\n\n'),
    html: cardDocument(heading, [
      paragraph(lead),
      linkButton(action, link),
      paragraph(CODE_LEAD),
      codeBlock(code),
      paragraph(SMALL_PRINT),
    ]),
  };
};
