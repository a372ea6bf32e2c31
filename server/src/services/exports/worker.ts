export { renderCsv } from './renderCsv';
export { renderReport } from './report/renderReport';
export { renderWorkbook } from './renderWorkbook';
