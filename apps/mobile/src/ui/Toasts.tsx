import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useProvided } from './use-provided';
import { useVoiceOverAnnouncement } from './use-voice-over-announcement';

type Toast = (message: string) => void;

const ToastContext = createContext<Toast | null>(null);

/** Shows a passing message over whichever screen is open. */
export function useToast(): Toast {
  return useProvided(ToastContext);
}

export function Toasts({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<string>();
  useVoiceOverAnnouncement(message);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== undefined && (
        <Snackbar
          key={message}
          visible
          duration={5000}
          onDismiss={() => setMessage(undefined)}
          wrapperStyle={styles.aboveFooter}
        >
          {message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({ aboveFooter: { bottom: 72 } });
