import { Background } from '../components/common/layout/Background.js';
import { LoadingState } from '../components/common/LoadingState.js';
import { useDeferredComponents } from '../hooks/common/useDeferredComponents.js';

/** Renders a route's screen from `deferredComponents.js`: `AccountScreen` for the route Account. */
export function DeferredScreen(props) {
  const components = useDeferredComponents();
  if (!components) {
    return (
      <Background>
        <LoadingState />
      </Background>
    );
  }
  const Screen = components[`${props.route.name}Screen`];
  return <Screen {...props} />;
}
