import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Formik } from 'formik';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';
import {
  Button,
  DiscardGuard,
  FormDecimalField,
  FormScreen,
  FormTextField,
  useSchemaValidator,
} from '..';
import { dispatchEvent, enterText, pressButton, renderScreen } from './renderScreen';

function Form() {
  const guardRef = useRef(null);
  const [exponent, setExponent] = useState(2);
  const validate = useSchemaValidator(z.object({ name: z.string().trim().min(1).max(5) }));

  const saveForm = async () => {
    guardRef.current.allowExit();
    router.back();
  };

  return (
    <Formik
      initialValues={{ name: '', amount: '', password: '' }}
      validate={validate}
      onSubmit={saveForm}>
      {({ dirty, submitForm }) => (
        <FormScreen footer={<Button label="Save" onPress={submitForm} />}>
          <FormTextField name="name" label="Name" />
          <FormTextField name="password" label="Password" isPassword />
          <FormDecimalField name="amount" label="Amount" exponent={exponent} />
          <Button label="JPY" onPress={() => setExponent(0)} />
          <DiscardGuard ref={guardRef} isDirty={dirty} />
        </FormScreen>
      )}
    </Formik>
  );
}

const blurField = (label) => dispatchEvent(screen.getByLabelText(label), 'blur');

beforeEach(() => renderScreen(Form));

describe('FormTextField', () => {
  test('shows and announces a missing value on submit', async () => {
    await enterText('Name', '  ');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field.');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Name: Fill in this field.'
    );
  });

  test('shows the error of an edited field on blur', async () => {
    await enterText('Name', 'Daniel');
    expect(screen.queryByRole('alert')).toBeNull();

    await blurField('Name');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 5 characters.');
  });

  test('reveals a password on request', async () => {
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('FormDecimalField', () => {
  test.each([
    ['12,5', '12.50'],
    ['٣٤٥٫٦', '345.60'],
    ['2,450', '2.450'],
  ])('shows %s as %s after blur', async (text, expectedText) => {
    await enterText('Amount', text);
    await blurField('Amount');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expectedText);
  });

  test.each(['100', '12.5'])(
    'restores the typed %s for a currency without decimals',
    async (text) => {
      await enterText('Amount', text);
      await blurField('Amount');

      await pressButton('JPY');

      expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
    }
  );
});

describe('DiscardGuard', () => {
  test('lets an unedited form close', async () => {
    await pressButton('Back');

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  test.each([
    ['Keep editing', 'Save'],
    ['Discard', 'Home'],
  ])('asks before closing an edited form, and obeys %s', async (answer, expectedText) => {
    await enterText('Name', 'Omar');
    await pressButton('Back');

    await pressButton(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('lets a saved form close', async () => {
    await enterText('Name', 'Omar');
    await pressButton('Save');

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });
});
