/**
 * The operator's name and contact, inlined at build time. app.config.js requires both in
 * production.
 */
export const OPERATOR = {
  name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
  contact: process.env.EXPO_PUBLIC_OPERATOR_CONTACT,
};
