import { deliverPush, PUSH_JOB_NAME } from './deliverPush.js';

export const jobs = [{ name: PUSH_JOB_NAME, run: deliverPush }];
