import { Navigator } from 'expo-router';
import type { ReactNode } from 'react';

function Screens(): ReactNode {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <div key={key} className="box screen" hidden={index !== state.index}>
          {descriptors[key]?.render()}
        </div>
      ))}
    </NavigationContent>
  );
}

/** A browser has no transitions or bars to draw, so it is spared the views that hold them. */
export function ScreenStack(): ReactNode {
  return (
    <Navigator>
      <Screens />
    </Navigator>
  );
}
