export const store = {
  badField: '{{field}} 값이 없거나, 너무 길거나, 올바르지 않아 저장하지 않았습니다.',
  cannotWrite:
    '저장하지 못했습니다. 이전 작업은 안전합니다. 기기의 저장 공간을 확보한 뒤 다시 시도하세요. ({{detail}})',
  closed: '로그아웃되어 저장하지 않았습니다.',
  exists: '이미 저장된 기록입니다.',
  fixed: '이 종류의 기록은 수정할 수 없습니다.',
  missing: '이 기기에 없는 기록입니다.',
  newerFormat: '더 새로운 버전의 Tribrach에서 저장한 자료입니다. 앱을 업데이트하세요.',
  notProjectOwner: '프로젝트를 만든 사람만 이름을 바꿀 수 있습니다.',
  notYours: '작성자 또는 책임자만 수정할 수 있습니다.',
  readOnly: '이 프로젝트의 구성원이 아니므로 읽기만 할 수 있습니다.',
  tooLarge:
    '기록이 너무 커서 저장할 수 없습니다. 온라인에서 이전 변경을 전송한 뒤 다시 시도하세요.',
};

export const sharedFiles = {
  damaged: '파일이 손상되었습니다. 공유한 사람에게 다시 공유해 달라고 요청하세요.',
  gone: '이 파일은 더 이상 기기에 없습니다. 다시 추가하세요.',
  notUploaded: '이 파일은 아직 서버에 없습니다. 공유한 사람이 온라인에 연결해야 합니다.',
  tooLarge: '공유 파일은 최대 {{megabytes}} MB까지 가능합니다.',
  offline: '이 파일은 아직 기기에 없습니다. 온라인 상태에서 내려받으세요.',
};

export const sync = {
  alreadyMoved: '이미 프로젝트에 속한 작업입니다.',
  backOnline: '다시 연결되었습니다',
  needsYou_other: '확인이 필요한 항목 {{count}}건',
  offline: '오프라인입니다. 작업은 이 기기에 보관됩니다.',
  refused: '서버가 이 기록을 거부했습니다. 앱을 업데이트한 뒤 다시 시도하세요.',
  review: '확인',
  state: {
    conflict: '충돌',
    local: '로컬',
    pending: '전송 대기',
    rejected: '거부됨',
    synced: '동기화됨',
  },
  unreachable: '서버에 연결할 수 없습니다. 작업은 이 기기에 보관됩니다.',
  downloading: '{{name}} 내려받는 중',
  downloadCount: '{{total}}건 중 {{done}}건',
  teammate: '구성원',
  you: '나',
  sendingFirst: '미전송 자료를 먼저 보내는 중',
};

export const syncWork = {
  allSent: '프로젝트 작업이 모두 서버에 저장되었습니다',
  clashes: '점명 중복',
  clashesHint:
    '두 점 모두 보존됩니다. 관측자나 책임자가 점명을 바꿀 수 있습니다. 설정에서 점명 접두어를 정하면 중복을 막을 수 있습니다.',
  conflicts: '충돌',
  conflictsHint: '다른 사람도 수정한 항목입니다. 열어서 유지할 버전을 선택하세요.',
  discard: '내 변경 버리기',
  discardMessage: '기록이 서버의 버전으로 돌아갑니다.',
  discardTitle: '변경 내용을 버릴까요?',
  export: '작업 내보내기',
  exportCsv: '점 목록(CSV)',
  exportMessage: '미전송 자료를 포함해 이 기기에 있는 그대로 내보냅니다.',
  exportOne: '{{name}} 내보내기',
  exportTitle: '이 작업 내보내기',
  exportWhole: '작업 전체(관측값 포함)',
  newProject: '아직 서버에 없는 새 프로젝트',
  paused: '동기화가 중지되었습니다. 승인된 계정으로 로그인해야 합니다.',
  records_other: '{{count, number}}건',
  rejected: '거부됨',
  rejectedHint: '서버가 받지 않은 기록입니다. 이 기기에는 그대로 남습니다.',
  removed:
    '더 이상 이 프로젝트의 구성원이 아닙니다. 작업을 내보내거나, 책임자에게 다시 초대받으면 전송됩니다.',
  rename: '점명 바꾸기',
  renameOne: '{{name}} 점명 바꾸기',
  retryAll: '모두 다시 시도',
  syncNow: '지금 동기화',
  unsent_other: '미전송 기록 {{count, number}}건',
  waiting: '미전송',
  waitingHint: '이 기기에 안전하게 보관되며, 서버에 보낼 수 있게 되면 바로 전송됩니다.',
};

export const recordKind = {
  acceptedFindings: '승인한 지적 사항',
  alignments: '선형',
  codeLists: '코드 목록',
  drawings: '도면',
  files: '파일',
  frames: '좌표 설정',
  geoidFiles: '지오이드',
  jobs: '작업',
  other: '기록',
  pointHistory: '변경 이력',
  points: '점',
  rawObservations: '원시 관측값',
  referenceSets: '참조 자료',
  setups: '기계 설치',
  stakeRecords: '측설 기록',
};

export const conflict = {
  about: {
    jobs: '작업의 좌표 설정이 두 곳에서 변경되었습니다. 모든 점이 유지한 버전을 따릅니다.',
    points: '이 점이 두 곳에서 변경되었습니다. 유지하지 않은 버전은 이력에 남습니다.',
    setups:
      '이 기계 설치가 두 곳에서 변경되었습니다. 여기서 관측한 모든 점이 유지한 버전을 따릅니다.',
  },
  changedAgain: '상대 버전이 다시 변경되었습니다. 한 번 더 비교하세요.',
  changedBy: '함께 수정한 사람: {{who}}',
  checks: '후시 확인',
  crs: '좌표계',
  deleted: '삭제됨',
  deletedBy: '삭제한 사람: {{who}}',
  geoid: '지오이드',
  hPrecision: '수평 정밀도',
  instrumentHeight: '기계고',
  keepMine: '내 버전 유지',
  keepTheirs: '상대 버전 유지',
  mine: '내 버전',
  observations: '세션 수',
  pairs: '현장 보정 대응점',
  poleHeight: '안테나고',
  present: '삭제 안 됨',
  scale: '축척계수',
  settled: '충돌이 해결되었습니다',
  sights: '기지점 관측',
  solution: '측위 상태',
  state: '상태',
  station: '기계점',
  theirs: '상대 버전',
  title: '충돌',
  vPrecision: '수직 정밀도',
  value: '항목',
  when: '수정 시각',
  who: '수정자',
};

export const pointHistory = {
  cause: {conflict: '충돌에서 유지하지 않은 버전', edit: '이전 버전'},
  current: '현재 버전',
  hint: '이전 버전을 복원해도 현재 버전은 이력에 남습니다.',
  none: '이전 버전이 없습니다. 이 점을 수정하면 수정 전 버전이 여기에 보관됩니다.',
};
