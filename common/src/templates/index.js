export { LIST_TEMPLATES } from './listTemplates.js';
