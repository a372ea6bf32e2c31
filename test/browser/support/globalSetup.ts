import { buildPreview } from './previewBuild';

export default () => buildPreview('development');
