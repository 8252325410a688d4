import { defaultStackParser } from '@sentry/browser';
import type { ErrorEvent, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

const STACK_FRAME_PATTERN = /^ {4}at .*:\d+:\d+\)?$/;

/** A stack starts with the error's message, whose lines Sentry's own parser can take for frames. */
export function parseStackFrames(stack: string): StackFrame[] {
  const frameLines = stack.split('\n').filter((line) => STACK_FRAME_PATTERN.test(line));
  return defaultStackParser(frameLines.join('\n'));
}

/**
 * Builds a new event from the stack trace, the app version, the OS version and the install id.
 * Exception messages are dropped, because they can quote a field value or a network name.
 */
export function scrubEvent(event: ErrorEvent, installId: string): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    level: event.level,
    release: event.release,
    user: { id: installId },
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    debug_meta: event.debug_meta,
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace }) => ({ type, stacktrace })),
    },
  };
}
