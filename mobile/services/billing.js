/**
 * What the app needs from a store. An entry point hands one to Shell; without it, the paywall says
 * that subscriptions are not available.
 *
 * @typedef {object} Billing - any method may throw when the store cannot be reached
 * @property {() => Promise<Price>} getPrice
 * @property {() => Promise<Entitlement | null>} purchase - shows the store's own sheet. Null when
 *   the buyer backs out or the payment is refused.
 * @property {() => Promise<Entitlement | null>} restore - asks the store for an earlier purchase
 * @property {() => Promise<void>} manage - opens the store's page for the subscription
 * @property {() => Promise<Entitlement | null>} getEntitlement - the latest purchase known on this
 *   device, ended or not. Shows nothing.
 *
 * @typedef {object} Price
 * @property {string} amount - as the store writes it, such as `$4.99`
 * @property {string} period - such as `month`
 *
 * @typedef {object} Entitlement
 * @property {string} proof - opaque. Only the server's verifier can say what it is worth.
 */

export {};
