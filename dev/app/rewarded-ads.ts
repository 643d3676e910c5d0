import { verifyReward } from '@fmp/contract/rewards';
import type { RewardedAds } from '@fmp/mobile/src/ports/rewarded-ads';
import { control } from './controls';
import { ask } from './StandInDialogs';

const LATE_MS = 30_000;

/** Plays a video, and then AdMob's part: a really signed call to the real endpoint. */
export function rewardedAdsStandIn(controlsUrl: string, apiUrl: string): RewardedAds {
  async function confirm(viewer: object): Promise<void> {
    const query = await control(`${controlsUrl}/ad-callbacks`, viewer);
    await fetch(`${apiUrl}${verifyReward.path}?${query}`);
  }

  return {
    async show(viewer) {
      const answer = await ask('A video is playing', {
        confirm: 'Watch to the end',
        delay: 'Watch, and confirm 30 seconds late',
        drop: 'Watch, and never confirm',
        skipped: 'Skip the video',
        noVideo: 'Have no video to show',
      });
      if (answer === 'skipped' || answer === 'noVideo') return answer;
      if (answer === 'confirm') await confirm(viewer);
      if (answer === 'delay') setTimeout(() => void confirm(viewer), LATE_MS);
      return 'watched';
    },
    hasPrivacyChoices: async () => true,
    async showPrivacyChoices() {
      await ask('The ad network’s consent form', { done: 'Done' });
    },
  };
}
