export const onboarding = {
  page: 'Page {{page}} of {{pages}}',
  skip: 'Skip',
  slides: {
    instruments: {
      title: 'One app for every instrument',
      message: 'Connect a GNSS receiver or a total station, and stream Network RTK corrections.',
    },
    field: {
      title: 'Measure and stake out offline',
      message: 'Every shot is stored on the device first, with the observation behind it.',
    },
    office: {
      title: 'From the pole to the report',
      message: 'Crews share one project. The office gets the report and the drawing in one action.',
    },
  },
  start: 'Get started',
};

export const settings = {
  account: 'Account',
  appearance: 'Appearance',
  changeName: 'Change your name',
  field: 'In the field',
  keepAwake: 'Keep screen on',
  keepAwakeDetail: 'While surveying',
  language: 'Language',
  noPrefix: 'None',
  prefix: 'Point-name prefix',
  prefixHint: 'Give each crew its own, such as A or B, so that offline names do not collide.',
  prefixInvalid: 'Leave out spaces, commas, semicolons and quotes, and do not end with a digit',
  speech: 'Spoken prompts',
  speechDetail: 'Stakeout guidance',
  support: 'Support',
  system: 'Same as the device',
  theme: 'Theme',
  themes: {dark: 'Dark', light: 'Light'},
  title: 'Settings',
};

export const help = {
  subtitle: 'Answers that work offline',
  title: 'Help',
  topics: {
    start: {
      question: 'How do I take my first shot?',
      answer:
        'Create a job in a project or under Local jobs, and choose its coordinate system. Pair the receiver in Android’s Bluetooth settings and connect it under Instrument. Connect to your caster under Corrections. Then open Topo survey, enter the pole height, wait for a fixed solution and press Measure.',
    },
    float: {
      question: 'Why does the solution stay float?',
      answer:
        'Look at the correction age in the status strip. Over 10 s means that corrections are not arriving, so check the network and the mountpoint. If they are fresh, move away from trees and walls. A float shot can be stored, and is marked as float.',
    },
    caster: {
      question: 'Why does the caster refuse me?',
      answer:
        '“Check caster credentials” means that the caster turned down the username or password. Tribrach does not retry, so that your login is not locked. Correct the profile and connect again. Some casters allow only one connection for each login.',
    },
    elevation: {
      question: 'Why is the elevation empty?',
      answer:
        'An elevation needs a geoid that covers the point, or a vertical localization. Without one, Tribrach shows the ellipsoidal height under its own name. Choose a geoid in the job settings, and the points already stored get their elevations.',
    },
    mismatch: {
      question: 'My shot misses a known point. What now?',
      answer:
        'A miss of hundreds of metres or more points to the wrong coordinate system or datum. A steady miss of centimetres to metres calls for a localization. A miss in height alone is usually the pole height, the antenna offset or the geoid. Points keep their observations, so correcting the setting corrects them too.',
    },
    offline: {
      question: 'What works without a network?',
      answer:
        'Measuring, stakeout, import and export. A job shows “pending” until the server has all of it, then “synced”. Open a project once while online, so that its jobs and reference data are on the device. Network RTK, satellite imagery, members, recalculation and reports need a network.',
    },
    conflict: {
      question: 'What is a conflict?',
      answer:
        'Two people changed the same point before either saw the other’s change. Open Sync to compare both versions and choose one. The replaced version stays in the point’s history.',
    },
    invite: {
      question: 'I was invited. Where is the project?',
      answer:
        'Sign in with the address that the lead invited. It must be verified, and an administrator must have certified the account. Then pull down on the Projects screen.',
    },
  },
};

export const about = {
  appName: 'Tribrach',
  description:
    'A tribrach is the three-footed base that holds a survey instrument. This one stands on GNSS, the total station and the cloud.',
  licences: 'Open-source licences',
  licencesDetail: 'The libraries inside Tribrach',
  noLicenceText: 'This package names its licence, and ships no text of it.',
  privacy: 'Your data',
  privacyMessage:
    'Local jobs stay on this device. Project data goes only to your organization’s Firebase project. A caster that you connect to receives your position, and satellite imagery comes from Google. Tribrach adds no analytics or advertising.',
  tagline: 'Field controller for land surveyors',
  title: 'About',
  version: 'Version {{version}}',
};
