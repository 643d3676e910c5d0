export type VideoOutcome = 'watched' | 'skipped' | 'noVideo' | 'noConsent';

export interface RewardedAds {
  /** Loads and plays one video. The ad network hands both ids to our server when it is watched. */
  show(viewer: { userId: string; ticketId: string }): Promise<VideoOutcome>;
  /** Whether the user's region requires a way to change their consent. Loads no ad. */
  hasPrivacyChoices(): Promise<boolean>;
  showPrivacyChoices(): Promise<void>;
}
