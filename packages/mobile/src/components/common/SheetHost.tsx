// Draws modal sheets above the app, and hides the app from screen readers while one is open.
import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface SheetHostProps {
  children: ReactNode;
}

/** Counts a sheet as open until the result is called. */
export const SheetRegistrationContext = createContext<
  (() => () => void) | null
>(null);

export function SheetHost({ children }: SheetHostProps): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <SheetRegistrationContext value={registerSheet}>
      <PortalProvider>
        <View
          aria-hidden={openSheetCount > 0}
          collapsable={false}
          style={styles.app}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetRegistrationContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
