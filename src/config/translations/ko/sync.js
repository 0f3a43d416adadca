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
  tooLarge: '이 기록에 미전송 변경이 너무 많습니다. 온라인에서 전송한 뒤 다시 시도하세요.',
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
  teammate: '팀원',
  you: '나',
};
