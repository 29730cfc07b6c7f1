import { createFunctions } from '@cutline/functions/src/createFunctions';
import * as logger from 'firebase-functions/logger';
import { createDevFactories } from './services';

export const { api, pollFeeds, sendAlerts, purgeDeletedUser } = createFunctions(
  createDevFactories(process.env, logger),
);
