export const documents = {
  tooLarge: '파일이 {{limit}} MB보다 큽니다. 파일을 나누거나 필요 없는 내용을 지우세요.',
};

export const fileKind = {
  dwg: 'DWG 도면입니다. CAD 프로그램에서 DXF로 저장한 뒤 그 파일을 여세요.',
  empty: '빈 파일입니다.',
  unknown: '읽을 수 없는 형식입니다. CSV, DXF 또는 LandXML로 저장하세요.',
  workbook: '엑셀 통합 문서 또는 ZIP 파일입니다. 시트를 CSV로 저장하거나 압축을 푸세요.',
};
