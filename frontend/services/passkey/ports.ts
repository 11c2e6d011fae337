/** The phone's passkeys. Options and credentials are in WebAuthn's JSON form. */
export interface PasskeyAuthenticator {
  /** The name under which a new passkey is listed. */
  deviceName: string;
  isSupported: () => boolean;
  /** Resolves to null if the patient cancels. */
  create: (options: unknown) => Promise<object | null>;
  /** Resolves to null if the patient cancels. */
  get: (options: unknown) => Promise<object | null>;
}

export interface PasskeyPorts {
  passkeys: PasskeyAuthenticator;
}
