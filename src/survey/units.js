import {dec} from './decimal.js';

export const METRES_IN = {
  m: dec(1),
  mm: dec('0.001'),
  cm: dec('0.01'),
  km: dec(1000),
  ft: dec('0.3048'),
  usft: dec(1200).div(3937),
  in: dec('0.0254'),
};
