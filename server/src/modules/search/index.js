export {createIndexMerger} from './createIndexMerger.js';
export {listMessageLexemes} from './lexemes.js';
export {updateSearchTime} from './queries.js';
export {searchMessages} from './searchMessages.js';
