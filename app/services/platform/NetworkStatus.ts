export interface NetworkStatus {
  isConnected(): Promise<boolean>;
}
