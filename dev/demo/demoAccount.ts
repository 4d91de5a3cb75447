/** The email and password are for a development build on a phone, which has no simulator. */
export const DEMO_ACCOUNT = {
  username: "demo",
  displayName: "Alex Rivera",
  email: "demo@unlatch.test",
  password: "unlatch-demo",
};
