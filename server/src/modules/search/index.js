export {createIndexMerger} from './createIndexMerger.js';
export {listMessageLexemes} from './lexemes.js';
export {searchMessages} from './searchMessages.js';
