import {useState} from 'react';
import {object} from 'yup';
import {useServices} from '../../context/ServicesContext.jsx';
import {codeWord} from '../../survey/codes/codeList.js';
import {rodHeightOf, withCorrectedHeight} from '../../survey/frame/heights.js';
import {HEIGHTS} from '../../survey/heights.js';
import {isCheck} from '../../survey/observations.js';
import {MAX_NOTE} from '../../survey/records/points.js';
import {COORDINATE_INPUTS, NAME_INPUTS} from '../../utils/pointInputs.js';
import {message, optionalText, typedNumber} from '../../utils/validation.js';
import {useForm} from '../useForm.js';

export const LINE_MARKS = ['start', 'arc', 'end', 'close'];

const WORDS = {...NAME_INPUTS, note: optionalText(MAX_NOTE)};

/** What can be typed over: a keyed point's coordinates, or a measured one's pole height. */
const inputsOf = (point) => {
  const {name, code, note, observation, n, e, elev} = point;
  const words = {name, code, note: note ?? '', line: point.line ?? {}};
  const heightM = rodHeightOf(observation);
  if (heightM != null) {
    return {
      schema: object({...WORDS, heightM: typedNumber(HEIGHTS[observation.source])}),
      initialValues: {...words, heightM},
    };
  }
  return observation.n == null
    ? {schema: object(WORDS), initialValues: words}
    : {
        schema: object({...WORDS, ...COORDINATE_INPUTS}),
        initialValues: {...words, n, e, elev: elev ?? ''},
      };
};

/** The form that edits a point. Only the fields that the user changed are written. */
export const usePointForm = (point, onSaved) => {
  const {points} = useServices();
  const [{schema, initialValues}] = useState(() => inputsOf(point));

  const onSubmit = async (values, {setFieldError}) => {
    const before = schema.cast(initialValues, {assert: false});
    const changed = (field) => values[field] !== before[field];
    if (changed('name') && !isCheck(point) && (await points.named(point.jobId, values.name))) {
      setFieldError('name', message('point.nameTaken'));
      return;
    }
    const words = Object.keys(WORDS).filter(changed);
    const patch = Object.fromEntries(words.map((field) => [field, values[field]]));
    if (LINE_MARKS.some((mark) => values.line[mark] !== initialValues.line[mark])) {
      patch.line = values.line;
    }
    // With another code the point joins that code's line, in the order that it was shot.
    if (point.line && codeWord(values.code) !== codeWord(point.code)) {
      patch.line = patch.line ? {...patch.line, run: null} : null;
    }
    if (changed('heightM')) Object.assign(patch, withCorrectedHeight(point, values));
    if (changed('n') || changed('e')) patch.observation = points.keyedReading(values).observation;
    else if (changed('elev')) patch.observation = {...point.observation, elev: values.elev};
    if (Object.keys(patch).length > 0) await points.edit(point, patch);
    onSaved();
  };

  return useForm({schema, initialValues, onSubmit});
};
