import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Formik } from 'formik';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import {
  Button,
  ConfirmSheet,
  DateRangeSheet,
  FormTextField,
  MultiSelectSheet,
  SelectSheet,
  Sheet,
} from '..';
import { dispatchEvent, enterText, pressButton, renderScreen } from './renderScreen';

async function openSheet(SheetComponent, props = {}) {
  const onChange = jest.fn();
  await renderScreen(function Page() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <Formik initialValues={{ reason: '' }}>
        <>
          <Button label="Open" onPress={() => setIsOpen(true)} />
          <SheetComponent
            title="Title"
            isOpen={isOpen}
            onClose={() => setIsOpen(false)}
            onChange={onChange}
            {...props}
          />
        </>
      </Formik>
    );
  });
  await pressButton('Open');
  return onChange;
}

const pressText = (text) => dispatchEvent(screen.getByText(text), 'press');
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
const pressAndroidBack = () => act(async () => addBackListener.mock.lastCall[1]());

describe('Sheet', () => {
  test('hides the screen under it from screen readers', async () => {
    await openSheet(Sheet);

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  test("binds its fields to the screen's form", async () => {
    await openSheet(Sheet, { children: <FormTextField name="reason" label="Reason" /> });

    await enterText('Reason', 'Duplicate');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Duplicate');
  });

  test("closes on Android's Back button", async () => {
    await openSheet(Sheet);

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });

  test('stays open while a confirmed action is loading', async () => {
    await openSheet(ConfirmSheet, { confirmLabel: 'Void', isLoading: true });

    await pressAndroidBack();

    expect(screen.getByText('Title')).toBeOnTheScreen();
  });

  test('does not cover a screen pushed over its own', async () => {
    await openSheet(Sheet);

    await act(async () => router.push('/'));

    expect(screen.queryByText('Title')).toBeNull();
  });
});

describe('select sheets', () => {
  const createOptions = (labels) => labels.map((label) => ({ value: label, label }));

  test('choose one option and close', async () => {
    const onChange = await openSheet(SelectSheet, { options: createOptions(['USD', 'EUR']) });

    await pressText('EUR');

    expect(onChange).toHaveBeenCalledWith('EUR');
    expect(screen.queryByText('Title')).toBeNull();
  });

  test('search a long list by normalized text', async () => {
    await openSheet(SelectSheet, { options: createOptions([...'ABCDEFG', 'أحمد']) });

    await enterText('Search', 'احمد');

    expect(screen.getByRole('radio')).toHaveAccessibleName('أحمد');
  });

  test.each([
    ['EUR', ['USD', 'EUR']],
    ['USD', []],
  ])('toggle %s in a multiple choice', async (label, expectedValues) => {
    const onChange = await openSheet(MultiSelectSheet, {
      options: createOptions(['USD', 'EUR']),
      values: ['USD'],
    });

    await pressText(label);

    expect(onChange).toHaveBeenCalledWith(expectedValues);
  });
});

describe('DateRangeSheet', () => {
  const props = {
    timeZone: 'Asia/Jerusalem',
    value: { startDate: '2026-06-01', endDate: '2026-06-02' },
  };

  test("applies a preset in the business's time zone", async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-06-30T21:30:00Z'));
    const onChange = await openSheet(DateRangeSheet, props);

    await pressButton('Today');
    clock.mockRestore();

    expect(onChange).toHaveBeenCalledWith({ startDate: '2026-07-01', endDate: '2026-07-01' });
  });

  test.each([
    [['10', '20'], '2026-06-20'],
    [['20', '10'], '2026-06-20'],
    [['10'], '2026-06-10'],
  ])('applies taps on days %j as 2026-06-10 to %s', async (days, endDate) => {
    const onChange = await openSheet(DateRangeSheet, props);

    for (const day of days) await pressText(day);
    await pressButton('Apply');

    expect(onChange).toHaveBeenCalledWith({ startDate: '2026-06-10', endDate });
  });
});
