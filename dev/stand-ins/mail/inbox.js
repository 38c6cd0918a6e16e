import escapeHtml from 'escape-html';
import express from 'express';

const MOST_SHOWN = 20;

const article = ({ to, subject, date, html }) => `
  <article>
    <h2>${escapeHtml(subject)}</h2>
    <p>To ${escapeHtml(to)}, ${new Date(date).toLocaleString()}</p>
    <iframe title="${escapeHtml(subject)}"
      sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${escapeHtml(`${html}<base target="_blank">`)}"></iframe>
  </article>`;

const inboxPage = (messages) => `<!doctype html>
  <html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Grassline’s test inbox</title>
  <style>
    body { max-width: 640px; margin: 0 auto; padding: 16px; font-family: system-ui, sans-serif }
    h2 { margin: 32px 0 0; font-size: 18px }
    iframe { width: 100%; height: 600px; border: 0; border-radius: 12px }
  </style>
  <h1>Test inbox</h1>
  <p>Mail that the API sends stops here. Reload to see what is new.</p>
  ${messages.slice(-MOST_SHOWN).reverse().map(article).join('') || '<p>Nothing yet.</p>'}`;

/** Shows mail to a person at `/`, newest first, and to a script at `/messages`. */
export const createInbox = (messages) =>
  express()
    .get('/', (req, res) => res.send(inboxPage(messages)))
    .get('/messages', (req, res) => res.json(messages));
