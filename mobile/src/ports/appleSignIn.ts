export type AppleCredential = {
  identityToken: string;
  authorizationCode: string;
  /** Apple provides the name on the first authorization only. */
  givenName: string | null;
};

export type AppleSignIn = {
  /** Resolves to null when the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
};
