import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface SheetStack {
  topSheetId?: string;
  /** Pushes `sheetId` on the stack and returns the function that removes it. */
  registerSheet: (sheetId: string) => () => void;
}

export const SheetStackContext = createContext<SheetStack | undefined>(
  undefined,
);

/** Draws open sheets above `children`, and hides what they cover from screen readers. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const topSheetId = sheetIds.at(-1);

  const registerSheet = useCallback((sheetId: string) => {
    setSheetIds(ids => [...ids, sheetId]);
    return (): void => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, []);
  const sheetStack = useMemo(
    () => ({ topSheetId, registerSheet }),
    [topSheetId, registerSheet],
  );

  return (
    <SheetStackContext value={sheetStack}>
      <PortalProvider>
        <View
          collapsable={false}
          aria-hidden={topSheetId !== undefined}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
