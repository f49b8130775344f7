import { Header } from './Header';
import { ResourceState } from './ResourceState';
import { Screen, ScrollContent } from './Screen';

/** A whole screen for a `resource` that has no data. */
export const ResourceStateScreen = ({ resource, title }) => (
  <Screen>
    <Header title={title} />
    <ScrollContent>
      <ResourceState resource={resource} />
    </ScrollContent>
  </Screen>
);
