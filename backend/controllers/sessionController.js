import {
  loginInput,
  mailCodeInput,
  mailLinkInput,
  mailRequestInput,
  refreshInput,
  registrationInput,
} from '@grassline/rules/accounts';
import { parseInput } from '../utils/input.js';
import { sessionEnded } from '../utils/refusals.js';
import { LINK_PAGE_POLICY, linkPage } from '../views/linkPage.js';

const PHONE_BROWSER = /Android|iPhone|iPad/;

export const sessionController = ({
  settings,
  services: { credentials, mailCodes, sessions },
}) => ({
  register: async (req, res) => {
    res.status(201).json(await credentials.register(parseInput(registrationInput, req.body)));
  },

  logIn: async (req, res) => {
    res.json(await credentials.logIn(parseInput(loginInput, req.body)));
  },

  sendMail: async (req, res) => {
    await mailCodes.send(parseInput(mailRequestInput, req.body));
    res.status(202).json({ message: 'Check your email for a link and a code.' });
  },

  spendLink: async (req, res) => {
    res.json(await mailCodes.spendLink(parseInput(mailLinkInput, req.body)));
  },

  spendCode: async (req, res) => {
    res.json(await mailCodes.spendCode(parseInput(mailCodeInput, req.body)));
  },

  renew: async (req, res) => {
    const { refresh_token: token } = parseInput(refreshInput, req.body);
    const granted = await sessions.renew(token);
    if (granted) return res.json(granted);
    return res.status(401).json({
      message: sessionEnded().message,
      ...((await sessions.hasOutlivedAccount(token)) && { is_account_gone: true }),
    });
  },

  logOut: async (req, res) => {
    await sessions.close(parseInput(refreshInput, req.body).refresh_token);
    res.status(204).end();
  },

  /** A computer goes straight on to the web app, where there is one. A phone gets the choice. */
  showLinkPage: (req, res, next) => {
    const hasWebApp = Boolean(settings.WEB_BUILD_FOLDER);
    const mayWantApp = PHONE_BROWSER.test(req.get('User-Agent')) && req.query.in !== 'browser';
    if (hasWebApp && !mayWantApp) return next();
    return res.set('Content-Security-Policy', LINK_PAGE_POLICY).send(linkPage({ hasWebApp }));
  },
});
