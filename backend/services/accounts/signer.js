import { createHmac, createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';

const ALGORITHM = 'HS256';

/** Everything that is done with `TOKEN_SECRET`. */
export const createSigner = ({ settings, clock }) => {
  // Handed a string, jsonwebtoken would try to parse it as a public key on every call.
  const key = createSecretKey(settings.TOKEN_SECRET, 'utf8');
  const nowS = () => Math.floor(clock.nowMs() / 1000);

  return {
    /** @param {'access' | 'refresh'} use - a token is good for nothing else */
    sign: (use, claims, lifeMs) =>
      jwt.sign({ ...claims, iat: nowS() }, key, {
        algorithm: ALGORITHM,
        audience: use,
        expiresIn: lifeMs / 1000,
      }),

    /** @returns {object | null} the claims, or null if the token is not ours or has expired */
    read: (use, token) => {
      try {
        return jwt.verify(token, key, {
          algorithms: [ALGORITHM],
          audience: use,
          clockTimestamp: nowS(),
        });
      } catch {
        return null;
      }
    },

    /** Keyed, since a plain hash of a short code or an address is quickly reversed. */
    digest: (text) => createHmac('sha256', key).update(`digest ${text}`).digest('base64url'),
  };
};
