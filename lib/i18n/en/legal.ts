export const legal = {
  safety: {
    title: 'Safety notice',
    aid: {
      title: 'Hutline is an aid, nothing more',
      text: 'It helps you plan and navigate. It does not replace official maps or the advice of local authorities.',
    },
    conditions: {
      title: 'Check before you set off',
      text: 'Look up local conditions, the weather forecast and regulations. Paths close, and huts change their dates.',
    },
    equipment: {
      title: 'Carry the right equipment',
      text: 'Phones run flat and GPS can be wrong. Take a paper map and a compass, and tell someone your plan.',
    },
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        title: 'Without an account',
        text: 'Your preferences, plans and tracks stay on this phone and in its own backups. Hutline never contacts its server.',
      },
      {
        title: 'With an account',
        text: 'Our server stores your email address, a hash of your password, your preferences, saved and imported treks, plans and finished activities with their tracks. They are used only to keep your devices in step.',
      },
      {
        title: 'Your location',
        text: 'It is read while Navigate is open and while you record, also with the screen locked. Your live position is never sent to us.',
      },
      {
        title: 'Maps',
        text: 'The online map comes from Apple or Google, who receive the area you look at. Offline maps come from our server, which receives the area you download.',
      },
      {
        title: 'No advertising, no analytics',
        text: 'Hutline contains neither, and your data is never sold. Payments are handled by the app store; we never see your card.',
      },
      {
        title: 'Deleting your data',
        text: 'Delete your account in Profile to remove everything from our server. You choose whether the copies on this phone are erased too.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        title: 'What Hutline is',
        text: 'A planning and navigation aid. Routes, opening dates, transport and typical weather may be wrong or out of date. You remain responsible for your decisions and your safety.',
      },
      {
        title: 'What Premium includes',
        text: 'Offline map downloads, the off-route alert and suggested overnight stops. Downloading maps also needs a free account. Alerts depend on GPS reception, battery and your phone’s settings.',
      },
      {
        title: 'Payment and renewal',
        text: 'Your app store account is charged the price shown when you confirm. The subscription renews for the same period at that price unless you cancel at least 24 hours before it ends.',
      },
      {
        title: 'Cancelling',
        text: 'Cancel at any time in your app store’s subscription settings. Premium lasts until the end of the period you paid for. Refunds follow the store’s rules, and your statutory rights are not affected.',
      },
      {
        title: 'When Premium ends',
        text: 'You keep your plans, activities and downloaded maps. Maps can no longer be downloaded or refreshed, and alerts and suggestions stop.',
      },
      {
        title: 'Your content',
        text: 'Your plans and tracks are yours, and you can export them as GPX. Import only files that you have the right to use.',
      },
    ],
  },
};
