import {useServices} from '../../context/ServicesContext.jsx';
import {detectFormat} from '../../formats/detect.js';
import {MAX_DXF_BYTES} from '../../formats/dxf/limits.js';
import {Problem} from '../../survey/problem.js';
import {useAction} from '../useAction.js';

/** `[pick, busy]`. Asks for a DXF, makes it the picked document, and then calls `onPicked`. */
export const usePickDrawing = (onPicked) => {
  const {documents} = useServices();
  return useAction(async () => {
    const picked = await documents.pick({maxBytes: MAX_DXF_BYTES});
    if (!picked) return;
    if (detectFormat(picked.bytes) !== 'dxf') throw new Problem('dxf.notDxf');
    documents.state.setState({picked});
    onPicked?.();
  });
};
