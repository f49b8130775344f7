import strings from './en.json';
import { ReportDecision } from './screens/ReportDecision';
import { ReportQueue } from './screens/ReportQueue';
import { ReportReview } from './screens/ReportReview';

export default {
  strings,
  screens: { editor: { ReportQueue, ReportReview, ReportDecision } },
};
