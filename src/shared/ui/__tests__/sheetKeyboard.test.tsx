import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { ConfirmSheet, TextField } from '..';
import { dispatchEvent, pressButton, renderScreen } from './renderScreen';

const KEYBOARD_HEIGHT = 253;

function Page() {
  const [error, setError] = useState(null);
  return (
    <ConfirmSheet
      isOpen
      title="Title"
      confirmLabel="Decline"
      error={error}
      onConfirm={() => setError({ code: 'timeout' })}
      onClose={jest.fn()}>
      <TextField label="Reason" value="" onChangeText={jest.fn()} />
    </ConfirmSheet>
  );
}

function emitKeyboardEvent(eventName) {
  return act(async () => {
    for (const [name, listener] of KeyboardEvents.addListener.mock.calls) {
      if (name === eventName) listener({ height: KEYBOARD_HEIGHT });
    }
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await renderScreen(Page);
  await emitKeyboardEvent('keyboardWillShow');
});

test('keeps its content above the keyboard', () => {
  expect(screen.getByLabelText('Title')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('moves down as soon as the keyboard starts to close', async () => {
  await emitKeyboardEvent('keyboardWillHide');

  expect(screen.getByLabelText('Title')).toHaveStyle({ paddingBottom: 0 });
});

test('shows Cancel only while the keyboard is closed', async () => {
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();

  await emitKeyboardEvent('keyboardWillHide');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});

test.each([
  ['below the viewport', { y: 200, height: 48 }, 156],
  ['taller than the viewport', { y: 200, height: 160 }, 172],
  ['already visible', { y: 23, height: 48 }, 0],
])('scrolls to a focused input that is %s', async (_name, { y, height }, expectedOffset) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, y, 288, height),
  });

  await dispatchEvent(screen.getByLabelText('Reason'), 'layout', {
    nativeEvent: { layout: { height: 120 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: expectedOffset });
});

test('closes the keyboard to show an error', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Decline');

  expect(dismissKeyboard).toHaveBeenCalled();
});
