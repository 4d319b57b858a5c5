export interface Biometrics {
  /** Whether the device has enrolled biometrics or a passcode. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt, and returns whether the user passed it. */
  authenticate(promptMessage: string): Promise<boolean>;
}
