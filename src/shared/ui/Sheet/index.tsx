import { NavigationContext, NavigationRouteContext } from 'expo-router/react-navigation';
import { FormikContext } from 'formik';
import { type ReactElement, useContext, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { SheetPortal } from '../SheetHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useIsScreenFocused } from './useIsScreenFocused';

export interface SheetControlProps {
  isOpen: boolean;
  onClose(): void;
}

function OpenSheet(props: SheetPanelProps): ReactElement | null {
  // The host is above the navigator, so the contexts of the declaring screen are provided again.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const formik = useContext(FormikContext);
  const isScreenFocused = useIsScreenFocused();

  // Runs before the content mounts, so a field with `autoFocus` keeps its keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  if (!isScreenFocused) return null;
  return (
    <SheetPortal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <FormikContext value={formik}>
            <SheetPanel {...props} />
          </FormikContext>
        </NavigationRouteContext>
      </NavigationContext>
    </SheetPortal>
  );
}

/** A bottom sheet over the whole app. Its content is mounted only while it is open. */
export function Sheet({
  isOpen,
  ...panelProps
}: SheetControlProps & SheetPanelProps): ReactElement | null {
  return isOpen ? <OpenSheet {...panelProps} /> : null;
}
