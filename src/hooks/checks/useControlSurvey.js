import {useEffect, useState} from 'react';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {controlFindings} from '../../survey/checks/control.js';
import {observationsOf} from '../../survey/observations.js';
import {rulesOf} from '../../survey/rules/profiles.js';
import {useShot} from '../survey/useShot.js';
import {useAction} from '../useAction.js';
import {useJob, useJobPoint} from '../useJob.js';
import {useJobMemory, usePreference} from '../usePreference.js';

/** Observes the named control point session by session. `onComplete` hears of its last one. */
export const useControlSurvey = ({startWith, onComplete}) => {
  const {points} = useServices();
  const {showError} = useDialogs();
  const {job, deriver} = useJob();
  const shot = useShot();
  const [prefix] = usePreference('namePrefix', '');
  const [name, setName] = useJobMemory('controlName', `${prefix}CP1`);
  const [code, setCode] = useJobMemory('controlCode', 'CP');
  const [pointId, setPointId] = useState(null);
  const named = useJobPoint(pointId);
  const point = named?.name === name.trim() && named.solution !== 'keyed' ? named : null;
  const rules = rulesOf(job);
  const wanted = Number(rules.limits.controlSessions);

  useEffect(() => {
    if (startWith) setName(startWith);
  }, [startWith, setName]);

  useEffect(() => {
    let current = true;
    points.named(job.id, name.trim()).then((found) => current && setPointId(found?.id), showError);
    return () => {
      current = false;
    };
  }, [points, job.id, name, showError]);

  const measure = async () => {
    const draft = {name: name.trim(), code: code.trim(), kind: 'control'};
    const stored = await shot.take(draft, {repeat: true});
    if (stored?.kind !== 'control') return;
    setName(stored.name);
    setPointId(stored.id);
    if (observationsOf(stored).length >= wanted) onComplete(stored, rules);
  };

  const [next] = useAction(async () => setName(await points.freeName(job.id, name.trim())));

  return {
    shot,
    inputs: {name, onNameChange: setName, code, onCodeChange: setCode},
    point,
    rules,
    done: point ? observationsOf(point).length : 0,
    wanted,
    findings: point ? controlFindings(point, deriver, rules) : [],
    measure,
    next,
  };
};
