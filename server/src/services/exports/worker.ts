export { renderCsv } from './renderCsv';
export { renderReport } from './report/renderReport';
