import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceMessage(message: string): void {
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Announces `message` when it appears or changes. This replaces `aria-live`, which iOS lacks. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) announceMessage(message);
  }, [message]);
}

/** Like `useVoiceOverAnnouncement`, but skips the initial `message`. */
export function useVoiceOverChangeAnnouncement(message: string): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current) announceMessage(message);
    previousMessage.current = message;
  }, [message]);
}
