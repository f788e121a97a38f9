import { useState } from 'react';
import { useApiQuery } from '@/platform/data/queries';
import { useDebounced } from '@/platform/hooks/use-debounced';

/** `input` goes on a `SearchInput`. `found` is undefined while nothing is typed. */
export function useMemberSearch() {
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const query = useApiQuery(
    'GET /members',
    { query: { q } },
    { enabled: !!q, keepPrevious: true, persist: false },
  );
  return { input: { value: text, onChangeText: setText, maxLength: 50 }, found: q ? query : undefined };
}
