export const documents = {
  tooLarge: '파일이 {{limit}} MB보다 큽니다. 파일을 나누거나 필요 없는 내용을 지우세요.',
};

export const fileKind = {
  dwg: 'DWG 도면입니다. CAD 프로그램에서 DXF로 저장한 뒤 그 파일을 여세요.',
  empty: '빈 파일입니다.',
  unknown: '읽을 수 없는 형식입니다. CSV, DXF 또는 LandXML로 저장하세요.',
  workbook: '엑셀 통합 문서 또는 ZIP 파일입니다. 시트를 CSV로 저장하거나 압축을 푸세요.',
  corrections: '보정 서비스에서 받은 파일이어서 점이 들어 있지 않습니다.',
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
  twins: '이 좌표에 맞는 좌표계가 둘 이상입니다',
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
  poleHeight: '안테나고',
  time: '관측 시각',
  note: '비고',
};

export const pointFile = {
  chooseColumn: '$t(column.{{role}}) 값이 든 열을 선택하세요.',
  earthCentred: '지구중심 X, Y, Z 좌표로 보입니다. 평면좌표나 경위도로 다시 내보내세요.',
  readings:
    '각도, 거리 또는 이격거리가 담긴 파일로 보입니다. 좌표로 내보내거나, 좌표 열이 있다면 직접 선택하세요.',
  noCoordinates: '좌표 한 쌍이 들어 있는 행이 없습니다.',
  noPoints: '이 파일에는 가져올 수 있는 점이 없습니다.',
  tooMany: '파일이 {{limit, number}}행을 넘습니다. 여러 파일로 나누세요.',
};

export const badRow = {
  missing: '$t(column.{{role}}) 값이 비어 있습니다',
  notANumber: '$t(column.{{role}}) 값이 분명한 숫자가 아닙니다: “{{value}}”',
  otherTable: '열 구성이 다른 표에 속한 행입니다',
  outOfRange: '$t(column.{{role}}) 값이 범위를 벗어납니다: {{value}}',
  shifted: '칸이 너무 많습니다. 숫자나 점명 안의 쉼표나 공백 때문에 나뉘었을 수 있습니다',
  summary: '“{{value}}” 행은 점이 아니라 집계 행입니다',
  tooLong: '$t(column.{{role}}) 값이 너무 깁니다: “{{value}}…”',
  line: '{{line}}행',
  showAll: '모두 보기',
  title_other: '{{count, number}}개 행은 제외됩니다',
};

export const importing = {
  notFixed: '{{name}} 등 일부 점은 고정해 없이 측정되었습니다. 각 점의 비고에 적어 두었습니다.',
  offGrid: '{{name}} 점이 좌표계 범위를 벗어납니다. 열, 좌표계, 단위를 확인하세요.',
  title: '가져오기',
  points: '점 가져오기',
  chooseFile: '파일 선택',
  opens: '열 수 있는 파일',
  kinds: {
    points: '점 목록',
    drawings: '도면',
    roads: '선형',
    raw: '원시 자료',
  },
  formats: {
    points: '평면좌표나 경위도로 된 CSV, 텍스트',
    drawings: 'DXF, 20 MB까지',
    roads: 'LandXML, IP 제원표',
    raw: 'GSI, SDR33, GTS-7, RW5, Nikon RAW, NMEA 로그, Tribrach 원시 관측 자료',
  },
  preview: '파일의 처음 점',
  crs: '파일의 좌표계',
  columns: '열 지정',
  column: '{{number}}열',
  noColumn: '없음',
  coordinates: '좌표 종류',
  grid: '평면좌표',
  geographic: '경위도',
  unit: '단위',
  encoding: '문자 인코딩',
  encodings: {
    'EUC-KR': '한국어 (CP949)',
    'windows-1250': '중앙유럽어',
    'windows-1251': '키릴 문자',
    'windows-1252': '서유럽어',
  },
  asControl: '기준점으로 저장',
  action_other: '점 {{count, number}}개 가져오기',
  working: '가져오는 중',
  added_other: '점 {{count, number}}개 가져옴',
  renamed_other: '{{count, number}}개 이름 바꿈',
  replaced_other: '{{count, number}}개 덮어씀',
  skipped_other: '{{count, number}}개 건너뜀',
  needsLocalization: '이 작업에 경위도 자료를 넣으려면 먼저 현장 보정을 해야 합니다.',
  recent: '최근 가져온 파일',
  undoOne: '{{name}} 가져오기 되돌리기',
  undoQuestion: '가져오기를 되돌릴까요?',
  undoMessage: '{{name}}에서 추가된 점은 삭제되고, 덮어쓴 점은 원래대로 돌아갑니다.',
  undoing: '가져오기 되돌리는 중',
  undone: '가져오기를 되돌렸습니다',
  kept_other: '가져온 뒤 다시 관측하거나 고친 점 {{count, number}}개는 그대로 두었습니다.',
  setupDepends:
    '기계 설치 {{name}}에서 이 점을 쓰고 있어, 되돌리면 그 관측점들의 좌표가 사라집니다. 먼저 기계 설치를 고치거나 삭제하세요.',
  angles: '숫자의 각도 형식',
  decimalDegrees: '십진 도',
  coordinatesOnly: '이 해석으로는 관측값과 기계 설치 없이 좌표만 가져옵니다.',
};

export const reference = {
  unreadable: '이 참조 자료를 읽을 수 없습니다. 앱을 업데이트하거나 자료를 다시 올리세요.',
  points: '참조점',
  drawing: '도면',
  upload: 'DXF·CSV 올리기',
  action_other: '점 {{count, number}}개 공유',
  added_other: '점 {{count, number}}개를 프로젝트에 추가했습니다',
  empty: '참조 자료가 없습니다',
  emptyMessage:
    '여기에 올린 기준점과 도면은 모든 구성원에게 전달되며, 프로젝트의 모든 작업에서 오프라인으로 쓸 수 있습니다.',
  rename: '이름 바꾸기',
  removeQuestion: '{{name}} 자료를 삭제할까요?',
  removeMessage: '모든 구성원의 모든 작업에서 사라집니다. 이미 측설한 점은 남습니다.',
  removed: '{{name}} 자료를 삭제했습니다',
  wrongKind: '참조 자료는 DXF 도면이나 점 목록이어야 합니다. 이 파일은 작업 안에서 가져오세요.',
};

export const axisOrder = {
  label: '축 순서',
  northFirst: 'X(N), Y(E)',
  eastFirst: 'Y(E), X(N)',
  hint: '측량에서는 X가 북쪽이고, CAD나 GIS에서 만든 파일은 X가 동쪽입니다.',
  question: '북쪽과 동쪽 좌표가 맞습니까?',
  example: '{{name}}\nX(N) {{n}}\nY(E) {{e}}',
  right: '맞습니다',
};

export const duplicateNames = {
  title_other: '이미 쓰인 점명이 {{count, number}}개 있습니다',
  message: '이름을 바꾸면 새 점을 {{name}}_2처럼 저장해 둘 다 남깁니다.',
  partly_other: '덮어쓸 수 있는 것은 {{count, number}}개이며, 나머지는 이름이 바뀝니다.',
  rename: '모두 이름 바꾸기',
  skip: '모두 건너뛰기',
  overwrite: '모두 덮어쓰기',
};

export const nmeaImport = {
  noPositions: '로그에 위치가 없습니다. 수신기가 측위하지 못했거나 GGA를 보내지 않았습니다.',
  moved: '위치가 최대 {{metres}} m 흩어져 있어 평균이 실제 지점과 다를 수 있습니다.',
  store: '저장 방식',
  each: '에포크마다 한 점',
  mean: '평균 한 점',
  fixedOnly: '고정해만 가져오기',
  pole: '안테나고와 점명',
  poleDetail:
    '위 높이는 안테나 기준입니다. 안테나고 {{pole}} m와 오프셋 {{offset}} m를 빼고 저장합니다.',
  poleHeight: '안테나고(m)',
  antennaOffset: '안테나 오프셋(m)',
  prefix: '점명 접두어',
};

export const archive = {
  badLine: '손상된 기록입니다',
  cutShort: '파일이 중간에 잘려 일부 기록이 없습니다. 파일을 다시 받으세요.',
  damaged: '원시 관측 파일이 손상되어 아무것도 가져오지 않았습니다. 다시 내보내세요.',
  newer: '더 새로운 Tribrach에서 만든 파일입니다. 앱을 업데이트하세요.',
  geoidMissing:
    '파일의 작업은 {{name}} 지오이드를 사용했습니다. 표고가 같게 나오도록 그 지오이드를 먼저 추가하세요.',
  otherFrame: '좌표계, 지오이드 또는 현장 보정이 다른 작업에서 내보낸 파일입니다.',
  destination: '점을 넣을 곳',
  asNewJob: '새 작업으로',
  asNewJobDetail: '파일의 설정을 그대로 써서 좌표가 바뀌지 않습니다',
  intoJob: '이 작업에',
  intoJobDetail: '이 작업의 설정으로 좌표를 다시 계산합니다',
  restored: '작업을 복원했습니다',
  restoredAs: '작업 목록에 {{name}} 작업이 추가되었습니다.',
};

export const exporting = {
  title: '내보내기',
  formatLabel: '형식',
  format: {
    csv: 'CSV',
    dxf: 'DXF',
    tribrach: '원시 관측 자료',
    gsi: 'Leica GSI-16',
    sdr: 'Sokkia SDR33',
    kml: 'KML',
    geojson: 'GeoJSON',
  },
  use: {
    csv: '엑셀과 측량 프로그램용',
    dxf: 'CAD용: 점, 점명, 표고를 레이어로 구분',
    tribrach: '관측한 모든 자료. 다시 가져오면 같은 점이 됩니다',
    gsi: 'Leica 토털스테이션 입력용',
    sdr: 'Sokkia, Topcon 토털스테이션 입력용',
    kml: 'Google 어스용',
    geojson: 'GIS와 웹 지도용',
  },
  columns: '내보낼 열',
  header: '머리글 행',
  headerDetail: '일부 CAD 프로그램은 머리글이 없어야 합니다',
  share: '공유',
  working: '파일 만드는 중',
  saved_other: '점 {{count, number}}개를 저장했습니다',
  empty: '내보낼 점이 없습니다',
  noPoints: '먼저 점을 관측하거나 가져오세요.',
  noElevation_other: '표고가 없는 점이 {{count, number}}개 있습니다.',
  nonePlaced: {
    n: '좌표가 계산된 점이 없습니다. 현장 보정과 기계 설치를 확인하세요.',
    lat: '이 형식에는 경위도가 필요합니다. 먼저 현장 보정을 하거나 다른 형식을 선택하세요.',
  },
  check: '내보내기 전에 확인하세요',
  leftOut_other: '이 형식에 필요한 좌표가 없는 점 {{count, number}}개는 제외됩니다.',
  renamed_other: '기계에 맞지 않는 점명 {{count, number}}개는 파일에서 이렇게 바뀝니다.',
};
