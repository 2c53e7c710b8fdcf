export interface BackupSession {
  email: string;
  token: string;
}

export interface Keychain {
  getSession(): Promise<BackupSession | null>;
  setSession(session: BackupSession): Promise<void>;
  removeSession(): Promise<void>;
}
