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
  offline: '이 파일은 아직 기기에 없습니다. 온라인 상태에서 내려받으세요.',
};

export const sync = {
  teammate: '팀원',
  you: '나',
};
