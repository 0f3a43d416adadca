import {createAlignmentService} from './alignmentService.js';
import {createPromptService} from './promptService.js';
import {createStakeoutService} from './stakeoutService.js';

export const stakeoutServices = {
  alignments: createAlignmentService,
  stakeout: createStakeoutService,
  prompts: createPromptService,
};
