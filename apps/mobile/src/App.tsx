import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { KeyboardProvider } from '@/components/ui/keyboard';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useScheme } from '@/hooks/useScheme';
import { useSideBySide } from '@/hooks/useSideBySide';
import { Root } from '@/navigation/Root';
import { CrashBoundary } from '@/screens/start/CrashBoundary';
import { playback } from '@/stores/playback';
import { serverReads } from '@/stores/server-reads';

/** Any touch tells playback that the listener is awake, and then goes on to its control. */
function noteTouch() {
  playback.noteTouch();
  return false;
}

export function App() {
  const scheme = useScheme();
  const width = useSideBySide() ? 'max-w-[960px]' : 'max-w-column';

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <QueryClientProvider client={serverReads}>
          <ThemeScope scheme={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <View
              className="flex-1 items-center bg-page"
              onStartShouldSetResponderCapture={noteTouch}
            >
              <View role="main" className={`w-full flex-1 border-divider sm:border-x ${width}`}>
                <CrashBoundary>
                  <Root />
                </CrashBoundary>
              </View>
            </View>
          </ThemeScope>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
