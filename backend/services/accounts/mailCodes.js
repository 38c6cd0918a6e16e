import { randomBytes, randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_LIFE_MINUTES, MAIL_LINK_PATH } from '@grassline/rules/accounts';
import { MINUTE_MS } from '@grassline/rules/time';
import createError from 'http-errors';
import { literal, Op } from 'sequelize';
import { codeMail } from '../../views/codeMail.js';
import { createSigner } from './signer.js';
import { newUser } from './users.js';

const MOST_TRIES = 5;

const wrongCode = () =>
  createError(400, 'That code is wrong or no longer works. Check it, or send a new one.');
const deadLink = () => createError(400, 'This link has expired or was already used.');

/** Signing in by proving an address, with the link or the code of one mail. */
export const createMailCodes = (context, { sessions }) => {
  const { settings, clock, log, database, providers } = context;
  const { MailCode, Session, User } = context.models;
  const { digest } = createSigner(context);
  const unexpired = () => ({ expires_at: { [Op.gt]: new Date(clock.nowMs()) } });

  const admit = async ({ email, purpose, region }, transaction) => {
    if (purpose === 'create_account') {
      const rows = [newUser({ email, region }, clock.nowMs())];
      await User.bulkCreate(rows, { ignoreDuplicates: true, transaction });
    }
    const user = await User.findOne({ where: { email }, lock: true, transaction });
    if (!user) return null;

    // Anyone can register an address that is not theirs. Its owner's first proof puts them out.
    const isFirstProof = user.email_proven_at === null;
    if (isFirstProof) {
      const proven = { email_proven_at: new Date(clock.nowMs()), password_hash: null };
      await user.update(proven, { transaction });
      await Session.destroy({ where: { user_id: user.id }, transaction });
    }
    return {
      ...(await sessions.open(user, 'mail', transaction)),
      asks_password: isFirstProof || purpose === 'reset_password',
    };
  };

  /** Using one mail spends every other for that address. Of two racing uses, one gets null. */
  const spend = (mail) =>
    database.transaction(async (transaction) => {
      const [spent] = await database.query(
        'DELETE FROM mail_codes WHERE email = $1 RETURNING link_digest',
        { bind: [mail.email], transaction },
      );
      const isOurs = spent.some((row) => row.link_digest === mail.link_digest);
      return isOurs ? admit(mail, transaction) : null;
    });

  return {
    /** Resolves alike whether or not the address has an account, and never waits for delivery. */
    send: async ({ email, purpose, region }) => {
      const isKnown = (await User.count({ where: { email } })) > 0;
      if (!isKnown && purpose !== 'create_account') return;

      const token = randomBytes(32).toString('base64url');
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
      const mail = await MailCode.create({
        link_digest: digest(token),
        code_digest: digest(`${email} ${code}`),
        email,
        purpose: isKnown && purpose === 'create_account' ? 'sign_in' : purpose,
        region,
        expires_at: new Date(clock.nowMs() + CODE_LIFE_MINUTES * MINUTE_MS),
      });

      // Browsers send a fragment to no server, so the token reaches no access log or referrer.
      const link = `${settings.PUBLIC_URL}/${MAIL_LINK_PATH}#${token}`;
      providers.mail
        .send({ to: email, ...codeMail({ purpose: mail.purpose, link, code }) })
        .catch((error) => log.error(`A sign-in mail was not delivered: ${error.message}`));
    },

    spendLink: async ({ token }) => {
      const mail = await MailCode.findOne({
        where: { link_digest: digest(token), ...unexpired() },
      });
      const granted = mail && (await spend(mail));
      if (!granted) throw deadLink();
      return granted;
    },

    spendCode: async ({ email, code }) => {
      // The try is counted before it is judged, so guesses sent together get no more turns.
      const [, mails] = await MailCode.update(
        { tries: literal('tries + 1') },
        { where: { email, tries: { [Op.lt]: MOST_TRIES }, ...unexpired() }, returning: true },
      );
      const mail = mails.find((each) => each.code_digest === digest(`${email} ${code}`));
      const granted = mail && (await spend(mail));
      if (!granted) throw wrongCode();
      return granted;
    },
  };
};
