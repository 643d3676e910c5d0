import { PURGE_AFTER_DAYS } from '@fmp/contract/deletion';

export const en = {
  language: 'English',
  languages: 'Languages',
  contact: 'Who is responsible',
  pages: {
    privacy: {
      title: 'Privacy policy',
      sections: [
        {
          heading: 'What we keep',
          text: 'The id of your Google account, but not your name or email address. Your language, time zone and confirmation that you are 18 or over. Your sign-ins, credits, daily use, analyses, tracked matches and starred leagues. The ids and states of your subscriptions and rewarded videos. Your IP address is used briefly to limit abuse.',
        },
        {
          heading: 'Why',
          text: 'Only to provide the service that you signed up for, and to keep it secure. We do not sell your data.',
        },
        {
          heading: 'Other companies',
          text: 'Google signs you in. Google Play or the App Store takes your payments and receives your account’s id in this app; we never see your card. If you choose to watch a video on the Free plan, Google AdMob receives that id and data about your device, with your consent where the law requires it. You can change that consent in Settings.',
        },
        {
          heading: 'Your rights',
          text: `We keep your data until you delete your account, and erase it ${PURGE_AFTER_DAYS} days after you ask. Write to us to get a copy of it, to correct it or to object to its use. You may also complain to your data protection authority.`,
        },
      ],
    },
    terms: {
      title: 'Terms of use',
      sections: [
        {
          heading: 'The service',
          text: 'The app is for adults aged 18 and over, and for information and entertainment only. It gives no advice, handles no money and links to no betting service.',
        },
        {
          heading: 'Estimates',
          text: 'Estimates can be wrong, and past results do not predict future ones. Scores and other match data can be late or mistaken. Any decision that you take is your own.',
        },
        {
          heading: 'Credits and limits',
          text: 'Credits do not expire, and cannot be sold, moved or exchanged for money. Daily limits reset at your local midnight. Your account is for your own use: we may close one that is automated, resold or used to get round a limit.',
        },
        {
          heading: 'Subscriptions',
          text: 'Google Play or the App Store bills Premium and VIP each month, at the price shown before you buy, until you cancel there. A free trial becomes a paid subscription unless you cancel at least 24 hours before it ends, and each account has one. The store handles refunds. Your rights as a consumer are not affected.',
        },
      ],
    },
    'delete-account': {
      title: 'Delete your account',
      sections: [
        {
          heading: 'What happens',
          text: `You are signed out everywhere at once. After ${PURGE_AFTER_DAYS} days your account and all of its data are erased for good, credits and analyses included. To keep it, sign in to the app before then.`,
        },
        {
          heading: 'Cancel any subscription first',
          text: 'Deleting your account does not stop Google Play or the App Store from billing you.',
        },
        {
          heading: 'How to ask',
          text: 'Use Settings in the app, or sign in here with the same Google account and then confirm.',
        },
      ],
    },
  },
  form: {
    confirm: 'Delete my account',
    done: `Request received. Your data will be erased within ${PURGE_AFTER_DAYS} days.`,
    unknown: 'We hold no data for that Google account.',
    failed: 'That did not work. Try again, or write to us.',
  },
};

export type Words = typeof en;
