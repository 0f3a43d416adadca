export const documents = {
  tooLarge: '파일이 {{limit}} MB보다 큽니다. 파일을 나누거나 필요 없는 내용을 지우세요.',
};

export const fileKind = {
  dwg: 'DWG 도면입니다. CAD 프로그램에서 DXF로 저장한 뒤 그 파일을 여세요.',
  empty: '빈 파일입니다.',
  unknown: '읽을 수 없는 형식입니다. CSV, DXF 또는 LandXML로 저장하세요.',
  workbook: '엑셀 통합 문서 또는 ZIP 파일입니다. 시트를 CSV로 저장하거나 압축을 푸세요.',
};

export const gridFinder = {
  agrees: '파일의 경위도와 일치',
  away: '{{distance}} 거리',
  far: '그대로 읽으면 현장에서 {{distance}} 떨어집니다',
  keep: '그대로 사용',
  keepDetail: '실제로 그만큼 떨어진 자료입니다',
  millimetres: '밀리미터',
  none: '다른 좌표계, 축 순서, 단위로도 현장에 맞지 않습니다. 올바른 파일인지 확인하세요.',
  offGrid: '그대로 읽으면 좌표계 범위를 벗어납니다',
  one: '현장에 맞는 해석이 하나뿐이어서 그것을 선택했습니다.',
  readings: '현장에 맞는 해석',
  several:
    '맞는 해석이 여럿이며, 가장 가까운 것이 정답이 아닐 수 있습니다. 파일 작성자에게 확인하세요.',
  swapped: 'X·Y 바꿈',
};

export const column = {
  name: '점명',
  n: 'X(N)',
  e: 'Y(E)',
  elev: '표고',
  code: '코드',
  lat: '위도',
  lon: '경도',
  h: '타원체고',
  station: '누가거리',
  offset: '이격거리',
  solution: '측위 상태',
  hPrec: '수평 정밀도',
  vPrec: '수직 정밀도',
  epochs: '에포크',
  poleHeight: '폴 높이',
  time: '관측 시각',
  note: '비고',
};

export const pointFile = {
  chooseColumn: '$t(column.{{role}}) 값이 든 열을 고르세요.',
  noCoordinates: '좌표 한 쌍이 들어 있는 행이 없습니다.',
  noPoints: '이 파일에는 가져올 수 있는 점이 없습니다.',
  tooMany: '파일이 {{limit}}행을 넘습니다. 여러 파일로 나누세요.',
};

export const badRow = {
  missing: '$t(column.{{role}}) 값이 비어 있습니다',
  notANumber: '$t(column.{{role}}) 값이 분명한 숫자가 아닙니다: “{{value}}”',
  outOfRange: '$t(column.{{role}}) 값이 범위를 벗어납니다: {{value}}',
  shifted: '칸이 너무 많습니다. 숫자나 점명 안의 쉼표 때문에 나뉘었을 수 있습니다',
  summary: '“{{value}}” 행은 점이 아니라 집계 행입니다',
  tooLong: '$t(column.{{role}}) 값이 너무 깁니다: “{{value}}…”',
};

export const importing = {
  offGrid: '{{name}} 점이 좌표계 범위를 벗어납니다. 열, 좌표계, 단위를 확인하세요.',
};

export const reference = {
  unreadable: '이 기준 자료를 읽을 수 없습니다. 앱을 업데이트하거나 자료를 다시 올리세요.',
};
