import { routes } from '../routes';
import { createOpenApiDocument } from '../routes/openApi';

console.log(JSON.stringify(createOpenApiDocument(routes)));
