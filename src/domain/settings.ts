export type Settings = {
  onboardingDone: boolean;
  /** `false` clears a manual override whenever a session starts or ends. */
  manualOverrideUntilExit: boolean;
};
