import { z } from 'zod';

const instant = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());

const alert = z.object({
  id: z.string(),
  event: z.string(),
  status: z.string(),
  messageType: z.string().optional(),
  urgency: z.string().optional(),
  severity: z.string().default('Unknown'),
  effective: instant,
  onset: instant.nullish(),
  expires: instant,
  ends: instant.nullish(),
  areaDesc: z.string().default(''),
  headline: z.string().nullish(),
  description: z.string().nullish(),
  instruction: z.string().nullish(),
  parameters: z.object({ VTEC: z.array(z.string()).optional() }).optional(),
});

// One alert that cannot be read fails the whole reply, since skipping it could give a false "none".
const alertsReply = z.object({ features: z.array(z.object({ properties: alert })) });

// A cancelled or upgraded alert can stay in the active list, with its end still ahead. A message
// that also starts or continues a hazard stands.
const isWithdrawn = ({ messageType, urgency, parameters }) => {
  const actions = (parameters?.VTEC ?? []).map((code) => code.split('.')[1]);
  const endsAll = actions.length > 0 && actions.every((action) => ['CAN', 'UPG'].includes(action));
  return messageType === 'Cancel' || urgency === 'Past' || endsAll;
};

/** The feed breaks lines for a teletype. Paragraphs and list items keep their breaks. */
const unwrap = (text) => text?.trim().replace(/(?<!\n)\n(?![\n*-])/g, ' ');

/** @returns {import('@grassline/rules/advisories').Advisory[]} without tests and cancellations */
export const readAlerts = (body) =>
  alertsReply
    .parse(body)
    .features.map(({ properties }) => properties)
    .filter((message) => message.status === 'Actual' && !isWithdrawn(message))
    .map((message) => ({
      id: message.id,
      event: message.event,
      headline: message.headline ?? message.event,
      severity: message.severity,
      effective: message.effective,
      onset: message.onset ?? null,
      // The feed's `expires` is when the message is due to be replaced, often before the hazard starts.
      expires: message.ends ?? message.expires,
      area: message.areaDesc,
      description: unwrap(message.description) ?? '',
      instruction: unwrap(message.instruction) ?? null,
    }));
