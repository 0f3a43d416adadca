/**
 * The rules that a job can be held to. `precision` becomes the job's tolerances when the profile
 * is chosen, and a job may replace any figure in `limits`. `articles` cites the profile's
 * regulation, by rule.
 */
export const RULE_PROFILES = {
  standard: {
    precision: {hTolM: '0.03', vTolM: '0.05'},
    limits: {controlSessions: '1'},
    articles: {},
    useMean: true,
  },

  // 공공측량 작업규정
  krPublic: {
    precision: {hTolM: '0.05', vTolM: '0.1'},
    limits: {
      pdop: '3',
      correctionAgeS: '2',
      satellites: '7',
      gpsSatellites: '6',
      detailSeconds: '5',
      controlSeconds: '10',
      controlSessions: '3',
      settleSeconds: '20',
      repeatHM: '0.05',
      repeatVM: '0.1',
    },
    articles: {
      default: '204–211',
      notFixed: '207',
      precisionUnknown: '207',
      hPrecision: '207',
      vPrecision: '207',
      pdop: '207',
      correctionAge: '207',
      settle: '206',
      sessionSpread: '210',
      failedCheck: '204',
      checkOverTolerance: '204',
      noCheckBefore: '204',
      noCheckAfter: '204',
    },
    underPrecision: true,
    demandsChecks: true,
    useMean: true,
  },

  // GNSS에 의한 지적측량규정
  krCadastral: {
    precision: {hTolM: '0.03', vTolM: '0.05'},
    limits: {
      pdop: '3',
      correctionAgeS: '5',
      satellites: '5',
      controlSessions: '1',
      repeatHM: '0.05',
      repeatVM: '0.05',
    },
    articles: {default: '10–11'},
    underPrecision: true,
    underCorrectionAge: true,
    useMean: false,
  },
};

/** The job's profile with its own figures filled in. */
export const rulesOf = (job) => {
  const profile = RULE_PROFILES[job.ruleProfile] ?? RULE_PROFILES.standard;
  const {hTolM, vTolM} = job;
  return {
    ...profile,
    limits: {repeatHM: hTolM, repeatVM: vTolM, ...profile.limits, ...job.ruleLimits, hTolM, vTolM},
  };
};

/** One broken rule. `value` and `limit` are left out where the rule has none. */
export const breach = (rules, rule, value, limit) => ({
  rule,
  value,
  limit,
  article: rules.articles[rule] ?? rules.articles.default,
});
