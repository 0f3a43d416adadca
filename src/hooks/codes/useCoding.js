import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {codeWord, drawsLines, nextVariant} from '../../survey/codes/codeList.js';
import {cycleCodeAt} from '../../survey/codes/cycle.js';
import {useAction} from '../useAction.js';
import {useJobMemory, usePreference} from '../usePreference.js';
import {useJobCodes, useOpenLines} from './useCodes.js';

const UNARMED = {start: false, arc: false};

/** The code of the next topo shot, and what that shot will do to its line. */
export const useCoding = () => {
  const {t} = useTranslation();
  const {linework} = useServices();
  const {toast} = useDialogs();
  const {featureOf} = useJobCodes();
  const openLines = useOpenLines();
  const [code, setCode] = usePreference('code', '');
  const [cycle, saveCycle] = useJobMemory('cycle', null);
  const [armed, setArmed] = useState(UNARMED);

  const openLineOf = (text) => openLines.find((line) => line.code === codeWord(text));

  const setCycle = (next) => {
    saveCycle(next);
    if (next) setCode(cycleCodeAt(next, next.step));
  };

  const stepCycle = (steps) => setCycle({...cycle, step: cycle.step + steps});

  const isCycleCode = (point, step) => step >= 0 && point.code === cycleCodeAt(cycle, step);

  const [finish] = useAction(async (line, close) => {
    await linework.finish(line, close);
    toast(t(close ? 'lines.closed' : 'lines.ended', {code: line.code}));
  });

  return {
    code,
    setCode,
    drawsLines: drawsLines(featureOf(code)),
    line: openLineOf(code),
    armed,
    arm: (mark) => {
      setArmed({...armed, [mark]: !armed[mark]});
      if (!armed[mark]) toast(t(`lines.armed.${mark}`));
    },
    finish,
    cycle,
    setCycle,
    skip: () => stepCycle(1),
    takeAnotherLine: (line) =>
      setCode(nextVariant(featureOf(line.code)?.code ?? line.code, openLineOf)),
    fieldsFor: (text) => ({code: text.trim(), line: linework.marksFor(text, armed)}),

    /** A shot with another code, such as a manhole on the way, leaves the cycle where it was. */
    afterShot: (point) => {
      setArmed(UNARMED);
      if (cycle) stepCycle(isCycleCode(point, cycle.step) ? 1 : 0);
    },

    afterUndo: (point) => cycle && isCycleCode(point, cycle.step - 1) && stepCycle(-1),
  };
};
