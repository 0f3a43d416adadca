// Each entry names its strings under `job`, and the route that it opens.
const entry = (key, icon, route, tone) => ({key, icon, route, tone});

export const TASKS = [
  entry('topo', 'locate', 'Topo'),
  entry('stakeout', 'flag', 'Stakeout'),
  entry('lineStakeout', 'analytics', 'LineStakeout'),
  entry('roadStakeout', 'trail-sign', 'RoadStakeout'),
  entry('crossSection', 'pulse', 'CrossSection'),
  entry('control', 'triangle', 'Control'),
  entry('check', 'shield-checkmark', 'CheckShot', 'warning'),
  entry('plan', 'map', 'Plan', 'info'),
  entry('points', 'list', 'Points', 'info'),
];

export const GROUPS = {
  setUp: [
    entry('instrument', 'bluetooth', 'Instrument', 'info'),
    entry('corrections', 'radio', 'Corrections', 'info'),
    entry('station', 'telescope', 'StationSetup', 'info'),
    entry('localization', 'move', 'Localization', 'info'),
    entry('rules', 'options', 'Rules', 'info'),
  ],
  data: [
    entry('import', 'download', 'Import'),
    entry('export', 'share-social', 'Export'),
    entry('alignments', 'git-commit', 'Alignments'),
    entry('codes', 'pricetags', 'CodeList'),
    entry('calculations', 'calculator', 'Calculations'),
    entry('correct', 'construct', 'CorrectPoints'),
  ],
  finish: [
    entry('leave', 'checkmark-done', 'BeforeYouLeave', 'warning'),
    entry('quality', 'document-text', 'Quality', 'warning'),
  ],
};
