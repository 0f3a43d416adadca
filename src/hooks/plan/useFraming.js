import {useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState} from 'react';
import {useServices} from '../../context/ServicesContext.jsx';
import {boundsOf, isPlaced} from '../../survey/plan/bounds.js';
import {fitted, following, HOME, zoomed} from '../../survey/plan/camera.js';

const plain = (positions) =>
  positions.filter(isPlaced).map(({n, e}) => ({n: Number(n), e: Number(e)}));

/**
 * Decides what the plan looks at. Its `mode` is one of:
 *   follow  the live position, with the focus or guide target for as long as the user has not zoomed
 *   focus   the focus, or else everything
 *   all     everything
 *   free    wherever the user left it
 */
export const useFraming = ({camera, size, bounds, focus, guideTargets, follow}) => {
  const {live} = useServices();
  const focused = plain([focus].flat());
  const targets = focused.length > 0 ? focused : plain(guideTargets);
  // A screen that asks for something new takes the camera back.
  const request = JSON.stringify([follow, boundsOf(focused)]);
  const [choice, setChoice] = useState({request});
  if (choice.request !== request) setChoice({request});
  const {mode = follow ? 'follow' : 'focus', ownZoom} = choice;
  const wasFollowing = useRef(false);
  // Until there has been something to look at, moving the blank grid does not take the camera over.
  const hasFramed = useRef(false);

  const ideal = () => {
    const {position} = live.state.getState();
    if (mode === 'follow' && position) {
      const scale = wasFollowing.current || choice.mode ? camera.settled.scale : HOME.scale;
      const view = {...camera.settled, ...size, scale};
      const arriving = !wasFollowing.current;
      wasFollowing.current = true;
      return following(view, position, ownZoom ? [] : targets, arriving);
    }
    // Losing the fix for a moment must not throw the view about.
    if (mode === 'free' || (mode === 'follow' && wasFollowing.current)) return null;
    const wanted = mode === 'all' ? null : fitted(boundsOf(targets), size);
    return wanted ?? fitted(bounds, size) ?? fitted(boundsOf([position]), size);
  };

  const reframe = useEffectEvent(() => {
    const next = ideal();
    if (!next) return;
    hasFramed.current = true;
    camera.moveTo(next);
  });

  const content = JSON.stringify([bounds, boundsOf(targets)]);
  useLayoutEffect(() => reframe(), [choice, content, size]);
  useEffect(
    () =>
      live.state.subscribe((now, before) => {
        if (mode === 'follow' || (now.position && !before.position)) reframe();
      }),
    [live, mode],
  );

  const choose = (next) => {
    wasFollowing.current = false;
    setChoice({request, mode: next});
  };

  const zoomBy = (factor) => {
    const next = mode === 'follow' && wasFollowing.current ? 'follow' : 'free';
    if (hasFramed.current) setChoice({request, mode: next, ownZoom: true});
    camera.moveTo(zoomed(camera.settled, factor));
  };

  const release = useCallback(() => {
    if (!hasFramed.current) return;
    setChoice((last) => (last.mode === 'free' ? last : {request: last.request, mode: 'free'}));
  }, []);

  return {mode, choose, zoomBy, release};
};
