import nodemailer from 'nodemailer';
import { waitAtMost } from '../utils/waiting.js';

const TIMEOUT_MS = 20_000;
const SHUTDOWN_WAIT_MS = 3000;

/** Sends mail through the SMTP server in settings. */
export const createMailer = ({ SMTP_URL, MAIL_FROM }) => {
  const transport = nodemailer.createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  const underWay = new Set();

  return {
    /** @param {{ to: string, subject: string, text: string, html: string }} message */
    send: async (message) => {
      const sending = transport.sendMail(message);
      underWay.add(sending);
      await sending.finally(() => underWay.delete(sending));
    },

    /** No request waits for its mail, so the last ones get a moment to leave. */
    close: () => waitAtMost(SHUTDOWN_WAIT_MS, underWay),
  };
};
