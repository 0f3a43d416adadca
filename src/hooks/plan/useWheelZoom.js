import {useEffect, useRef} from 'react';
import {zoomed} from '../../survey/plan/camera.js';

const DELTA_PER_DOUBLING = 300;
const REST_MS = 120;

/** An `onWheel` handler that zooms about the pointer, and redraws once the wheel rests. */
export const useWheelZoom = ({camera: {moving, settle}, onGrab}) => {
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  return ({currentTarget, clientX, clientY, deltaY}) => {
    const {left, top, width, height} = currentTarget.getBoundingClientRect();
    const factor = 2 ** (-deltaY / DELTA_PER_DOUBLING);
    onGrab();
    moving.set(
      zoomed(moving.get(), factor, clientX - left - width / 2, clientY - top - height / 2),
    );
    clearTimeout(timer.current);
    timer.current = setTimeout(() => settle(moving.get()), REST_MS);
  };
};
