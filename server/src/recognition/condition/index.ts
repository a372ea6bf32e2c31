export {
  inspectPhoto,
  type Inspection,
  type PhotoSubject,
} from './inspectPhoto';
