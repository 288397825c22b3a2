import { useNavigation } from '@react-navigation/native';
import { messageBodySchema, TEXT_LIMITS } from '@therapist-finder/contract';
import { clsx } from 'clsx';
import { useRef, useState, type ComponentRef } from 'react';
import { Platform, TextInput, View, type TextInputKeyPressEvent } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorText } from '@/components/ui/Text';
import { CharacterCounter } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { usePalette } from '@/hooks/usePalette';
import { chat, useChat } from '@/stores/chat';

import { KeptTextActions } from './KeptTextActions';

const IN_BROWSER = Platform.OS === 'web';
const NOT_SAVED = 'This device couldn’t save your message. Free some space, then send it again.';

function isPlainEnter({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as Partial<KeyboardEvent>;
  // An Enter that confirms a word in an input method is not meant to send. Safari marks it 229.
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== 229;
}

interface Props {
  connectionId: string;
  enabled: boolean;
  /** In a browser, where it raises no keyboard on a laptop. */
  autoFocus?: boolean;
}

export function Composer({ connectionId, enabled, autoFocus }: Props) {
  const navigation = useNavigation();
  const palette = usePalette();
  const largeText = useLargeText();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const draft = useChat((state) => state.drafts[connectionId] ?? '');
  const [isUnsaved, setUnsaved] = useState(false);

  const text = draft.trim();
  const invalid = text ? messageBodySchema.safeParse(text).error?.issues[0]?.message : undefined;
  const problem = invalid ?? (isUnsaved ? NOT_SAVED : undefined);
  const canSend = enabled && text !== '' && !invalid;

  function send() {
    if (canSend) {
      setUnsaved(false);
      chat()
        .sendDraft(connectionId)
        .catch(() => setUnsaved(true));
    }
    if (IN_BROWSER) input.current?.focus();
  }

  function sendOnEnter(event: TextInputKeyPressEvent) {
    if (!isPlainEnter(event)) return;
    event.preventDefault();
    // A held Enter may be the one that opened this thread.
    if (!(event.nativeEvent as Partial<KeyboardEvent>).repeat) send();
  }

  return (
    <View className="gap-1 px-4 pb-2">
      <ErrorText text={problem} />
      <CharacterCounter text={text} limit={TEXT_LIMITS.messageBody} />
      <View
        className={clsx(
          'flex-row items-end rounded-xl border',
          enabled ? 'bg-card web:focus-within:border-action' : 'bg-raised',
          problem ? 'border-error' : 'border-outline',
        )}
        style={SHADOWS.card}
      >
        {enabled && (
          <IconButton
            icon="add"
            label="Share something to try"
            variant="quiet"
            className="m-0.5"
            onPress={() => navigation.navigate('ChooseItem', { connectionId })}
          />
        )}
        <TextInput
          ref={input}
          aria-label="Message"
          aria-disabled={!enabled}
          editable={enabled}
          multiline
          value={draft}
          placeholder={enabled ? 'Message' : 'Messaging is closed'}
          placeholderTextColor={palette.quiet}
          className={clsx(
            'max-h-36 min-w-0 flex-1 text-body text-main web:outline-none web:[field-sizing:content]',
            !enabled && 'pl-4',
            largeText ? 'py-1' : 'py-3',
          )}
          onChangeText={(typed) => chat().editDraft(connectionId, typed)}
          {...(IN_BROWSER && { rows: 1, autoFocus, onKeyPress: sendOnEnter })}
        />
        <Touchable
          aria-label="Send"
          disabled={!canSend}
          className="h-12 w-12 items-center justify-center rounded-full"
          onPress={send}
        >
          <View
            className={clsx(
              'h-9 w-9 items-center justify-center rounded-full',
              canSend ? 'bg-action' : 'bg-raised',
            )}
          >
            <Icon name="arrow-up" size={22} color={canSend ? 'on-action' : 'quiet'} />
          </View>
        </Touchable>
      </View>
      {!enabled && text !== '' && (
        <KeptTextActions text={draft} onDiscard={() => chat().editDraft(connectionId, '')} />
      )}
    </View>
  );
}
