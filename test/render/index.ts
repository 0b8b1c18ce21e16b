export { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
export * from '../support';
export { fillField, pressButton, pressControl } from './actions';
export { findBalance } from './queries';
export { renderApp, renderComponent } from './renderApp';
