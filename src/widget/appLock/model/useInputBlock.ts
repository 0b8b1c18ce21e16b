import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** Keeps the keyboard and Android's Back button from reaching the screens under the lock. */
export function useInputBlock(isPromptOpen: boolean): void {
  useEffect(() => {
    Keyboard.dismiss();
    // A deep link can open a form whose field focuses itself.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  // Android calls the newest listener first. Subscribing again after the prompt puts this one
  // ahead of the navigator's, which subscribes later at launch.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isPromptOpen]);
}
