export const dxf = {
  cutShort: 'DXF 파일이 중간에 끊겼습니다. 파일을 다시 받거나 CAD에서 다시 저장하세요.',
  damaged: 'DXF 파일의 {{line}}행 부근이 손상되었습니다. CAD에서 열어 다시 저장하세요.',
  notDxf: 'DXF 도면 파일이 아닙니다.',
  runawayBlocks:
    '블록이 자기 자신을 포함하거나 너무 많이 반복되어 그릴 수 없습니다. CAD에서 블록을 삭제하거나 분해하세요.',
  tooDetailed: '도면이 너무 복잡하여 그릴 수 없습니다. 필요한 레이어만 저장하세요.',
  tooLarge: 'DXF 파일이 {{limit}} MB를 넘습니다. 필요한 레이어만 저장하세요.',
};
