import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Amount } from '..';
import { renderScreen } from './renderScreen';

const getFontSize = (text) => StyleSheet.flatten(screen.getByText(text).props.style).fontSize;

test.each([
  [{ amountMinor: 1245075, currency: 'USD' }, '12,450.75 USD'],
  [{ amountMinor: -6100, currency: 'USD', size: 'display' }, '-61.00 USD'],
  [{ amountMinor: '9007199254740993', currency: 'JPY' }, '9,007,199,254,740,993 JPY'],
  [{ amountMinor: 5, currency: 'JOD', hasPlusSign: true }, '+0.005 JOD'],
  [{ amountMinor: 0, currency: 'USD', hasPlusSign: true }, '0.00 USD'],
])('shows %j as %s, left to right', async (props, expectedText) => {
  await renderScreen(() => <Amount {...props} />);

  expect(screen.getByText(expectedText)).toHaveStyle({ writingDirection: 'ltr' });
});

test('sets the decimals of a large amount smaller', async () => {
  await renderScreen(() => <Amount size="display" amountMinor={-25000} currency="IQD" />);

  expect(getFontSize('.000 IQD')).toBeLessThan(getFontSize('-25.000 IQD'));
});
