export type VideoOutcome = 'watched' | 'skipped' | 'noVideo' | 'noConsent';

export interface RewardedAds {
  /**
   * Loads one video, and plays it unless the user has moved on meanwhile. The ad network hands both
   * ids to our server once it is watched.
   */
  show(
    viewer: { userId: string; ticketId: string },
    isStillWanted: () => boolean,
  ): Promise<VideoOutcome>;
  /** Whether the user's region requires a way to change their consent. Loads no ad. */
  hasPrivacyChoices(): Promise<boolean>;
  showPrivacyChoices(): Promise<void>;
}
