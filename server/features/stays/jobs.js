import { deliverStayNotices, STAY_NOTICES_JOB_NAME } from './deliverNotices.js';

const runDelivery = (_data, context) => deliverStayNotices(context);

export const jobs = [
  { name: STAY_NOTICES_JOB_NAME, run: runDelivery },
  { name: 'retry-stay-notices', cron: '*/5 * * * *', run: runDelivery },
];
