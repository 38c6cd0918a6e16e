import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

// A real store keeps its key to itself. This one runs inside the development app.
const STORE_KEY = 'the key of a test store, which sells nothing';

const signatureOf = (statement) =>
  bytesToHex(hmac(sha256, utf8ToBytes(STORE_KEY), utf8ToBytes(statement)));
const SIGNATURE_LENGTH = signatureOf('').length;

/** @param {import('@grassline/backend/services/accounts/purchases.js').PurchaseState} state */
export const writeProof = (state) => {
  const statement = JSON.stringify(state);
  return signatureOf(statement) + statement;
};

/** The state that a proof vouches for, or null if the test store did not sign it. */
export const readProof = (proof) => {
  const statement = proof.slice(SIGNATURE_LENGTH);
  return proof.startsWith(signatureOf(statement)) ? JSON.parse(statement) : null;
};
