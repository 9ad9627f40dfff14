import { useEffect } from 'react';
import { useColors } from '../../hooks/common/useColors.js';
import { useServices } from '../../hooks/common/useServices.js';

/** Gives the theme's background to the native root view, which shows during transitions. */
export function SystemBackground() {
  const { systemUi } = useServices();
  const { background } = useColors();

  useEffect(() => {
    systemUi.setBackgroundColor(background);
  }, [systemUi, background]);

  return null;
}
