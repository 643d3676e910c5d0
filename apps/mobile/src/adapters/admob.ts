import mobileAds, {
  AdEventType,
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  RewardedAd,
  RewardedAdEventType,
} from 'react-native-google-mobile-ads';
import type { RewardedAds, VideoOutcome } from '../ports/rewarded-ads';

const LOAD_TIMEOUT_MS = 30_000;

function load(ad: RewardedAd): Promise<boolean> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<boolean>((resolve) => {
    timer = setTimeout(() => resolve(false), LOAD_TIMEOUT_MS);
    ad.addAdEventListener(RewardedAdEventType.LOADED, () => resolve(true));
    ad.addAdEventListener(AdEventType.ERROR, () => resolve(false));
    ad.load();
  }).finally(() => clearTimeout(timer));
}

function play(ad: RewardedAd): Promise<VideoOutcome> {
  return new Promise((resolve) => {
    let outcome: VideoOutcome = 'skipped';
    ad.addAdEventListener(RewardedAdEventType.EARNED_REWARD, () => {
      outcome = 'watched';
    });
    ad.addAdEventListener(AdEventType.CLOSED, () => resolve(outcome));
    ad.addAdEventListener(AdEventType.ERROR, () => resolve('noVideo'));
    ad.show().catch(() => resolve('noVideo'));
  });
}

/** The ads library starts only when a video is asked for, and so never on a paid plan. */
export function adMob(adUnitId: string): RewardedAds {
  return {
    async show({ userId, ticketId }, isStillWanted) {
      // When the form cannot be fetched, an answer from an earlier launch still counts.
      const consent = await AdsConsent.gatherConsent().catch(() => AdsConsent.getConsentInfo());
      if (!consent.canRequestAds) return 'noConsent';
      await mobileAds().initialize();

      const ad = RewardedAd.createForAdRequest(adUnitId, {
        serverSideVerificationOptions: { userId, customData: ticketId },
      });
      try {
        if (!(await load(ad))) return 'noVideo';
        return isStillWanted() ? await play(ad) : 'skipped';
      } finally {
        ad.destroy();
      }
    },
    async hasPrivacyChoices() {
      const { privacyOptionsRequirementStatus } = await AdsConsent.requestInfoUpdate();
      return privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
    },
    async showPrivacyChoices() {
      await AdsConsent.showPrivacyOptionsForm();
    },
  };
}
