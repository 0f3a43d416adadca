export const crs = {
  angleHint: '십진 도 또는 도-분-초 (예: 127-0-10.405)',
  belt: {
    west: '서부원점',
    central: '중부원점',
    jeju: '제주원점',
    east: '동부원점',
    eastSea: '동해원점',
  },
  custom: '사용자 정의 TM',
  ellipsoid: '타원체',
  ellipsoids: {GRS80: 'GRS80', WGS84: 'WGS84', Bessel: '베셀 (지역측지계)'},
  falseE: '원점 가산값 Y(E)',
  falseN: '원점 가산값 X(N)',
  k0: '축척계수',
  label: '좌표계',
  lat0: '원점 위도',
  lon0: '중앙자오선',
  receiverElsewhere: '수신기가 이 구역에서 멀리 벗어나 있습니다. 현재 위치는 {{crs}}입니다.',
  series: {
    korea: '세계측지계 {{belt}}',
    utmK: 'UTM-K (단일평면)',
    before2010: '세계측지계 {{belt}} (2010년 이전)',
    bessel: '베셀 {{belt}} (지역측지계)',
    utm: 'UTM {{zone}}',
    custom: '사용자 정의 TM {{meridian}}',
    site: '현장 좌표',
  },
  siteDetail: '임의 좌표: 토털스테이션은 바로, GNSS는 현장 보정 후 사용',
  suggested: '현재 수신기 위치',
  unknown: '“{{id}}” 좌표계를 알 수 없습니다. 목록에서 선택하세요.',
  use: '이 좌표계 사용',
};

export const noElev = {
  geoidMissing: '지오이드 미설치',
  noGeoid: '지오이드를 쓰지 않는 작업',
  noHeight: '수신기 높이 없음',
  noSetup: '기계 설치 계산 불가',
  notGiven: '표고 미입력',
  outsideGeoid: '지오이드 범위 밖',
};

export const geoidFile = {
  badHeader: '격자 헤더의 범위, 간격, 크기가 서로 맞지 않습니다. 파일을 다시 내보내세요.',
  irregular: '점들이 일정한 경위도 격자 위에 있지 않습니다.',
  noValues: '이 격자에는 값이 있는 격자점이 없습니다.',
  notDegrees: '경위도 격자가 아닙니다. 도 단위로 다시 내보내세요.',
  notNumber: '{{line}}행: 숫자가 올 자리에 “{{word}}”이(가) 있습니다.',
  notThree: '{{line}}행에는 위도, 경도, 지오이드고 세 값이 있어야 합니다.',
  notUndulation: '{{value}}은(는) 지오이드고(m)일 수 없습니다. 지오이드 파일이 맞는지 확인하세요.',
  tooManyNodes: '격자점이 400만 개를 넘습니다. 작업 지역만 잘라서 사용하세요.',
  twoValues: '격자점 {{lat}}, {{lon}}이(가) 서로 다른 값으로 두 번 나옵니다.',
  unknown:
    '지오이드 격자가 아닙니다. GRAVSOFT .gri, ISG, ESRI .asc, .gtx 또는 위도·경도·지오이드고 목록 파일을 선택하세요.',
  wrongCount:
    '값이 {{expected}}개여야 하는데 {{found}}개입니다. 파일이 잘렸을 수 있으니 다시 복사하세요.',
};

export const frameWarning = {
  change: '변경',
  geoidComing: '지오이드를 내려받으면 표고가 계산됩니다',
  geoidMissing: '표고 없음: 지오이드 미설치',
  install: '설치',
  localize: '현장 보정',
  localizeMessage:
    '현장 좌표와 베셀 좌표에서는 현장 보정을 해야 GNSS 위치가 맞습니다. 먼저 기지점을 두 점 이상 측정하세요.',
  localizeTitle: '먼저 현장 보정을 하세요',
  needsLocalization: 'GNSS를 쓰려면 현장 보정이 필요합니다',
  outdated: '현장 보정 후 기준점이 수정되었습니다',
  outsideControl: '현장 보정 기준점 범위 밖입니다',
  outsideGeoid: '표고 없음: 지오이드 범위 밖',
  outsideZone: '좌표계 구역에서 멀리 벗어났습니다',
  view: '보기',
};
