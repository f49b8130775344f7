import strings from './en.json';

export default { strings };
