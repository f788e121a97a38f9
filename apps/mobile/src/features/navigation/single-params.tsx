import { useNavigation, useRoute } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

/** A link that repeats a parameter (`?q=a&q=b`) makes a list of it. Screens read texts, so the first one counts. */
export function SingleParams({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const { name, params = {} } = useRoute();
  // That route's own parameter is the list of the path's parts.
  const lists =
    name === '+not-found' ? [] : Object.entries(params).filter(([, value]) => Array.isArray(value));
  useEffect(() => {
    if (lists.length > 0)
      navigation.setParams(Object.fromEntries(lists.map(([key, [first]]) => [key, first])) as never);
  });
  return lists.length > 0 ? null : children;
}
