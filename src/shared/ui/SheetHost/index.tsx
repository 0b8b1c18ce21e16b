import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { createRequiredContext } from '~/shared/lib';

/** Open sheets by id, in the order in which they opened. */
type OpenSheets = ReadonlyMap<string, ReactNode>;

const [SetOpenSheetsContext, useSetOpenSheets] =
  createRequiredContext<Dispatch<SetStateAction<OpenSheets>>>('SheetHost');

export const IsInSheetContext = createContext(false);

/**
 * Draws open sheets over `children`, and exposes only the top layer to screen readers. A native
 * modal would instead be drawn over the app lock.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheets, setOpenSheets] = useState<OpenSheets>(new Map());

  return (
    <SetOpenSheetsContext value={setOpenSheets}>
      <View collapsable={false} aria-hidden={openSheets.size > 0} className="flex-1">
        {children}
      </View>
      <IsInSheetContext value>
        {[...openSheets].map(([id, sheet], index) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={index < openSheets.size - 1}
            className="absolute inset-0">
            {sheet}
          </View>
        ))}
      </IsInSheetContext>
    </SetOpenSheetsContext>
  );
}

/** Renders `children` in the `SheetHost` for as long as it is mounted. */
export function SheetPortal({ children }: { children: ReactNode }): null {
  const id = useId();
  const setOpenSheets = useSetOpenSheets();

  useLayoutEffect(() => {
    setOpenSheets((sheets) => new Map(sheets).set(id, children));
  }, [children, id, setOpenSheets]);

  useLayoutEffect(() => {
    return () => setOpenSheets((sheets) => new Map([...sheets].filter(([key]) => key !== id)));
  }, [id, setOpenSheets]);

  return null;
}
