import type { GestureType } from 'react-native-gesture-handler';
import * as Reanimated from 'react-native-reanimated';
import * as Worklets from 'react-native-worklets';

interface Worklet {
  __closure: Record<string, unknown>;
  __initData: { code: string };
}

/** Under Jest these are the web builds, which are not marked as worklets. */
const LIBRARY_EXPORTS = [...Object.values(Reanimated), ...Object.values(Worklets)];

/**
 * Follows the closures of a gesture's callbacks, as a phone does when it copies them to the UI
 * thread. Jest and the browser have one thread, so they accept a call that would crash there.
 */
export function inspectWorklets(gesture: GestureType) {
  const visitedValues = new Set<unknown>(LIBRARY_EXPORTS);
  const nonWorkletCalls: string[] = [];
  let objectCount = 0;

  function visit(name: string, value: unknown, callerCode: string) {
    if (visitedValues.has(value) || Reanimated.isSharedValue(value)) return;
    if (Worklets.isWorkletFunction(value)) {
      visitedValues.add(value);
      const { __closure: closure, __initData: initData } = value as unknown as Worklet;
      visit(name, closure, initData.code);
    } else if (typeof value === 'function') {
      if (new RegExp(`\\b${name}\\(`).test(callerCode)) nonWorkletCalls.push(name);
    } else if (typeof value === 'object' && value !== null) {
      objectCount++;
      for (const [key, member] of Object.entries(value)) visit(key, member, callerCode);
    }
  }

  for (const [name, callback] of Object.entries(gesture.handlers)) {
    if (name.startsWith('on')) visit(name, callback, `${name}()`);
  }
  return { nonWorkletCalls, objectCount };
}
