import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import type { MentionCandidate } from './MentionPicker';
import { findMentionQuery } from './mentionQuery';
import {
  applyTextChange,
  insertMention,
  type MentionedText,
  type TextRange,
} from './mentionRanges';

/** Binds a `TextInput` to `value`, and keeps its mention ranges on their text during edits. */
export function useMentionInput(value: MentionedText, onChange: (value: MentionedText) => void) {
  const [selection, setSelection] = useState<TextRange>({
    start: value.text.length,
    end: value.text.length,
  });
  // A permanently controlled `selection` makes the caret jump during fast typing on Android.
  const [isSelectionControlled, setIsSelectionControlled] = useState(false);
  const query = findMentionQuery(value, selection.end);

  function applyEdit({ caret, ...nextValue }: MentionedText & { caret: number }) {
    onChange(nextValue);
    setSelection({ start: caret, end: caret });
  }

  function selectCandidate(candidate: MentionCandidate) {
    if (!query) return;
    applyEdit(insertMention(value, query, candidate));
    setIsSelectionControlled(true);
  }

  const inputProps: TextInputProps = {
    value: value.text,
    selection: isSelectionControlled ? selection : undefined,
    onChangeText(text) {
      applyEdit(applyTextChange(value, text, selection));
      setIsSelectionControlled(false);
    },
    onSelectionChange({ nativeEvent }) {
      setSelection(nativeEvent.selection);
      setIsSelectionControlled(false);
    },
  };
  return { inputProps, query, selectCandidate };
}
