import { use, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLockStatus } from '@/hooks/useLockStatus';
import { SchemeContext } from '@/hooks/usePalette';
import { isSecondTap } from '@/lib/double-tap';

import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

/**
 * Open while it is mounted. To go from one step to the next, change one sheet's content:
 * iOS can't present a second modal while the first is leaving.
 */
export function Sheet({ title, onClose, children, footer }: Props) {
  const insets = useSafeAreaInsets();
  const lockStatus = useLockStatus();
  // A modal is drawn above everything, the app lock included.
  if (lockStatus === 'locked') return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A browser mounts a modal outside the app's root, and so outside its colours. */}
      <ThemeScope scheme={use(SchemeContext)}>
        <View
          className="flex-1 bg-scrim"
          style={{ paddingTop: insets.top + 24, opacity: lockStatus === 'away' ? 0 : 1 }}
        >
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent: 'flex-end' }}>
            <View
              aria-hidden
              className="absolute inset-0"
              onStartShouldSetResponder={() => true}
              onResponderRelease={(event) => !isSecondTap(event) && onClose()}
            />
            <View
              className="w-full max-w-column shrink self-center rounded-t-xl bg-page"
              style={{ paddingBottom: insets.bottom + 16 }}
              onAccessibilityEscape={onClose}
            >
              <View className="flex-row items-center gap-2 pl-6 pr-3 pt-3">
                <Text role="heading" aria-level={2} variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" variant="quiet" onPress={onClose} />
              </View>
              <ScrollView
                className="shrink grow-0"
                contentContainerClassName="gap-4 px-6 py-2"
                keyboardShouldPersistTaps="handled"
              >
                {children}
              </ScrollView>
              {footer && <View className="gap-2 px-6 pt-2">{footer}</View>}
            </View>
          </KeyboardAvoidingView>
        </View>
      </ThemeScope>
    </Modal>
  );
}
