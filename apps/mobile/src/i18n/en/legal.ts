export const legal = {
  title: 'Legal',
  purpose:
    'This app is for adults aged 18 and over, and for information and entertainment only. It gives no advice, handles no money and links to no betting services.',
  estimates: 'Estimates can be wrong, and past results do not predict future ones.',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    effect:
      'You will be signed out everywhere. After {{days}} days your credits, analyses and all other data are erased for good. Signing in before then lets you keep them.',
    billing:
      'This does not cancel a subscription: the store keeps billing until you cancel it there.',
    done: 'Your account will be erased in {{days}} days.',
  },
} as const;
