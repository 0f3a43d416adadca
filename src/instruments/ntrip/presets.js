export const USUAL_PORT = 2101;

/** Korea's public casters. Operators move them now and then, so a preset only fills the form. */
export const CASTER_PRESETS = [
  {id: 'ngiiFirst', host: 'rts1.ngii.go.kr', mountpoint: 'VRS-RTCM34'},
  {id: 'ngiiSecond', host: 'rts2.ngii.go.kr', mountpoint: 'VRS-RTCM32'},
  {id: 'ngiiFkp', host: 'rts2.ngii.go.kr', mountpoint: 'FKP-RTCM31'},
  {id: 'dataCenter', host: 'www.gnssdata.or.kr', mountpoint: ''},
];
