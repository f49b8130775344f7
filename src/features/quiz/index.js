import strings from './en.json';
import { Quiz } from './screens/Quiz';
import { QuizResult } from './screens/QuizResult';

export default { strings, screens: { member: { Quiz, QuizResult } } };
