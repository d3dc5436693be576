/** The server's address, inlined at build time. app.config.js requires https in production. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL;
