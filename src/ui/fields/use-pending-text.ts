import { useState } from 'react';

type ControlledText = { value: string; onChangeText: (text: string) => void };

/**
 * Returns the latest typed text until `value` equals it, or changes to text that was not typed.
 * A Sheet's portal delivers props asynchronously, so a directly controlled input in it drops keystrokes.
 */
export function usePendingText({ value, onChangeText }: ControlledText): ControlledText {
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  const latestText = pendingTexts.at(-1);
  if (latestText !== undefined && (value === latestText || !pendingTexts.includes(value))) {
    setPendingTexts([]);
  }
  return {
    value: latestText ?? value,
    onChangeText: (text) => {
      setPendingTexts([...pendingTexts, value, text]);
      onChangeText(text);
    },
  };
}
