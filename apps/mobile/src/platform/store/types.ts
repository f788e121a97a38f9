/** The app store's subscriptions. Only the server's word makes a member premium; this says when to expect it. */
export interface Store {
  /** Resolves once the paywall is shown. */
  showPaywall(memberId: string, onPurchase: () => void): Promise<void>;
  /** Whether the store knows of a running subscription. */
  restore(memberId: string): Promise<boolean>;
  manageUrl: string;
}
