import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createStore} from 'zustand/vanilla';
import {useServices} from '../../context/ServicesContext.jsx';
import {createCueTimer} from '../../survey/stakeout/cues.js';
import {advanceGuide, NO_GUIDE} from '../../survey/stakeout/guide.js';
import {spokenCue} from '../../utils/describeStake.js';
import {useActiveInstrument} from '../instruments/useInstruments.js';
import {useJob} from '../useJob.js';
import {useOrientation} from './useOrientation.js';
import {useSpeech} from './useSpeech.js';

/**
 * Follows the pole to `aim(position)` and gives a store of the guide, so that only the components
 * that read it are drawn at each epoch. It buzzes and speaks while the screen is in front, unless `quiet`.
 */
export const useGuide = (kind, aim, {quiet}) => {
  const {t} = useTranslation();
  const {live, prompts} = useServices();
  const {stakeTolM} = useJob().job;
  const say = useSpeech();
  const chosen = useOrientation(kind);
  const [guide] = useState(() => createStore(() => NO_GUIDE));

  // A total station has its own left and right, along its line of sight.
  const walking = useActiveInstrument() === 'gnss';
  const orientation = walking ? chosen.orientation : 'north';
  const {reference} = chosen;

  const prompt = useRef(null);
  useEffect(() => {
    prompt.current = (cue) => {
      if (quiet) return;
      if (cue.pulse) prompts.pulse(cue.pulse);
      if (cue.say && (walking || cue.say === 'arrived')) say(spokenCue(t, cue.say));
    };
  });

  const settings = useMemo(
    () => ({stakeTolM, orientation, reference}),
    [stakeTolM, orientation, reference],
  );

  useFocusEffect(
    useCallback(() => {
      const cueFor = createCueTimer();
      const follow = ({position, unmet}) => {
        const doubtful = unmet.length > 0;
        const target = position && aim(position);
        const next = advanceGuide(guide.getState(), {position, doubtful, target, ...settings});
        guide.setState(next);
        if (next.reading) prompt.current(cueFor(next.reading, settings.stakeTolM, Date.now()));
      };
      follow(live.state.getState());
      return live.state.subscribe(follow);
    }, [live, guide, aim, settings]),
  );

  return guide;
};
