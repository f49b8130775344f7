import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { createResourceCache } from '../../../services/resourceCache';
import { isChatClosed } from './useTimeline';

export const drafts = createResourceCache({ name: 'chatDrafts' });

/** Returns `[text, setText]`. The text is kept when she leaves the chat or closes the app. */
export const useDraft = connectionId => {
  const storedText = drafts.useEntries(entries => entries[connectionId]?.data);
  // Null until she types, so that a slow restore cannot overwrite her text.
  const [typedText, setTypedText] = useState(null);
  const savedText = useRef(null);
  const debouncedText = useDebouncedValue(typedText);

  const saveDraft = useEffectEvent(() => {
    // Closing a chat unmounts the composer, which must not store the erased draft again.
    if (typedText === savedText.current || isChatClosed(connectionId)) return;
    savedText.current = typedText;
    drafts.update(connectionId, () => typedText);
  });

  useEffect(() => {
    drafts.restore(connectionId);
    return () => saveDraft();
  }, [connectionId]);

  useEffect(() => saveDraft(), [debouncedText]);

  return [typedText ?? storedText ?? '', setTypedText];
};
