export const dxf = {
  cutShort:
    'This DXF stops before its drawing ends. Ask for the file again, or save it again in CAD.',
  damaged: 'This DXF is damaged near line {{line}}. Open it in CAD and save it again.',
  notDxf: 'This file is not a DXF drawing.',
  runawayBlocks:
    'The blocks in this drawing contain themselves, or repeat too often to draw. Delete or explode them in CAD.',
  tooDetailed: 'This drawing has too much detail to draw. Save only the layers that you need.',
  tooLarge: 'This DXF is over {{limit}} MB. Save only the layers that you need.',
};
