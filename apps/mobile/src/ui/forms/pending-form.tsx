import { Screen } from '../layout/screen';
import type { HeaderProps } from '../layout/screen-header';
import { StateView, type QueryState } from '../status/state-view';

/** Stands in for a form until what it starts from has loaded, and says why if that fails. */
export function PendingForm({
  query,
  ...header
}: Pick<HeaderProps, 'title' | 'back'> & { query: QueryState<unknown> }) {
  return (
    <Screen {...header} width="form">
      <StateView query={query}>{() => null}</StateView>
    </Screen>
  );
}
