import {QueryView, Screen} from '../../../components';

/** The id under which a list opens the form of a record that does not exist yet. */
export const NEW_RECORD_ID = 'new';

/** Renders the screen `children(record)`, and a loading or error screen until `query` has data. */
export function RecordLoader({title, query, skeleton, children}) {
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={skeleton} />
    </Screen>
  );
}
