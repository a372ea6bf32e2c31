export { screen } from '@testing-library/react-native';
export * from '../app/support/builders';
export * from './renderScreen';
export { replyWithError } from './StubApi';
