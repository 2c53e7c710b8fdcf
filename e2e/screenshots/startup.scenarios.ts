import type {Scenario} from './scenario';

export const scenarios: Scenario[] = [
  {name: 'returning-user', options: {profile: 'demo'}},
  {name: 'database-error', options: {switches: {databaseFailure: 'open'}}},
];
