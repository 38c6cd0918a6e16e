import escapeHtml from 'escape-html';

// Mail programs drop style sheets, so every style is inline.
const FONT = "font-family:Barlow,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

export const paragraph = (text) =>
  `<p style="margin:0 0 16px;font-size:16px;line-height:24px;color:#4A5568">${escapeHtml(text)}</p>`;

export const linkButton = (label, href, ground = '#44DBE9') =>
  `<a href="${escapeHtml(href)}" style="display:block;margin:0 0 16px;padding:14px 20px;border-radius:8px;background:${ground};color:#2D3748;font-size:16px;line-height:22px;font-weight:600;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;

/**
 * A whole document: one card under the app's name.
 * @param {string[]} blocks - HTML
 */
export const cardDocument = (heading, blocks) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F5F5F5">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px;${FONT}">
<tr><td style="padding:20px 24px;border-radius:12px 12px 0 0;background:#023E66;color:#FFFFFF;font-size:16px;font-weight:700;letter-spacing:3px">GRASSLINE</td></tr>
<tr><td style="padding:24px 24px 8px;border-radius:0 0 12px 12px;background:#FFFFFF">
<h1 style="margin:0 0 12px;font-size:24px;line-height:30px;color:#2D3748">${escapeHtml(heading)}</h1>
${blocks.join('\n')}
</td></tr>
<tr><td style="padding:16px;font-size:13px;color:#4A5568;text-align:center">Where and when to fish, from Tampa Bay to Naples</td></tr>
</table>
</body>
</html>`;
