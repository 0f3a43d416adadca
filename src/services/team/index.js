import {createAccountService} from './accountService.js';
import {createAdminService} from './adminService.js';
import {createTeamService} from './teamService.js';

export const accountServices = {account: createAccountService};

export const teamServices = {team: createTeamService, admin: createAdminService};
