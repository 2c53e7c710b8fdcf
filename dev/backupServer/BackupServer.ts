export interface BackupServer {
  url: string;
  /** Throws if no code was mailed to `email`. */
  getLatestCode(email: string): string;
  stop(): Promise<void>;
}

export interface TestBackupServer extends BackupServer {
  /** Ages codes, sessions, rate-limit windows and uploads by `seconds`. */
  advanceTime(seconds: number): Promise<void>;
}
