export interface Permissions {
  /** Shows the system prompt if the user has not decided yet. Resolves to whether access is granted. */
  requestMicrophone(): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): void;
}
